import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import { formatDateTime } from '../../../shared/format/dates';
import { Card, CardGroup, Icon, SectionLabel, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { OptionPhoto } from './OptionPhoto';
import { OptionText } from './OptionText';

type Decision = Schemas['Decision'];

function formatApprover(decision: Decision, project: ProjectView): string {
  // The recorded name is empty until the server has the decision.
  return `Approved by ${decision.decidedByName || project.getPerson(decision.decidedBy).name}`;
}

/** The approval that completed a selection. */
export function CurrentDecision({
  project,
  decision,
}: {
  project: ProjectView;
  decision: Decision;
}) {
  return (
    <Card role="group" aria-label="Decision" className="mt-4">
      <View className="flex-row items-center gap-3 bg-success-tint px-3.5 py-3">
        <Icon icon={BadgeCheck} color="success" size={24} />
        <View className="flex-1">
          <Text weight="semibold" color="success">
            {formatApprover(decision, project)}
          </Text>
          <Text variant="secondary" color="success">
            {formatDateTime(decision.decidedAt)}
          </Text>
        </View>
      </View>
      <View className="p-3.5">
        {decision.mediaId ? (
          <OptionPhoto projectId={project.id} option={decision} className="mb-3 h-44" />
        ) : null}
        <OptionText option={decision} />
      </View>
    </Card>
  );
}

/** The approvals that were reopened, newest first. */
export function EarlierDecisions({
  project,
  decisions,
}: {
  project: ProjectView;
  decisions: Decision[];
}) {
  if (decisions.length === 0) return null;
  return (
    <View role="group" aria-label="Earlier decisions">
      <SectionLabel label="Earlier decisions" count={decisions.length} />
      <CardGroup>
        {[...decisions].reverse().map((decision, index) => (
          <View key={index} className="flex-row gap-3 p-3">
            <OptionPhoto projectId={project.id} option={decision} className="h-14 w-14" />
            <View className="flex-1">
              <OptionText option={decision} />
              <Text variant="secondary" weight="medium" className="mt-1.5">
                {formatApprover(decision, project)}
              </Text>
              <Text variant="secondary" color="mutedText">
                {formatDateTime(decision.decidedAt)}
              </Text>
            </View>
          </View>
        ))}
      </CardGroup>
    </View>
  );
}
