import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import type { Schemas } from '../../../../shared/api/types';
import { Card, Icon, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { formatAnswer } from '../../domain/changeOrders';
import { formatDecisionTime } from '../../domain/decisions';

const answerStyles = {
  approved: { icon: BadgeCheck, color: 'success', background: 'bg-success-tint' },
  declined: { icon: CircleX, color: 'danger', background: 'bg-danger-tint' },
} as const;

interface AnswerRecordProps {
  project: ProjectView;
  decision: Schemas['Decision'];
}

/** The permanent answer to a change order. */
export function AnswerRecord({ project, decision }: AnswerRecordProps) {
  const { icon, color, background } = answerStyles[decision.answer];
  const signedName = decision.isInPerson ? null : decision.signedName;
  return (
    <Card role="group" aria-label="Decision" className="mt-3">
      <View className={`flex-row items-center gap-3 px-3.5 py-3 ${background}`}>
        <Icon icon={icon} color={color} size={24} />
        <View className="flex-1">
          <Text weight="semibold" color={color}>
            {formatAnswer(decision, project)}
          </Text>
          <Text variant="secondary" color={color}>
            {formatDecisionTime(decision)}
          </Text>
        </View>
      </View>
      <View className="gap-1 p-3.5">
        {signedName ? <Text weight="semibold">{`Signed “${signedName}”`}</Text> : null}
        {decision.note ? <Text selectable>{`“${decision.note}”`}</Text> : null}
        <Text variant="secondary" color="mutedText">
          This record is permanent. A correction is a new change order.
        </Text>
      </View>
    </Card>
  );
}
