import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { formatCount } from '../../../../shared/format/text';
import { formatPrice } from '../../../../shared/money/amounts';
import { computeRunningTotal } from '../../../../shared/money/runningTotal';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { Button, Card, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { formatAddedDays } from '../../domain/changeOrders';

export function RunningTotalCard({ project, tasks }: { project: ProjectView; tasks: Task[] }) {
  const navigation = useAppNavigation();
  const { priceCents, approvalCount, addedDayCount } = computeRunningTotal(tasks);
  const addedDays = addedDayCount > 0 ? `${formatAddedDays(addedDayCount)} added` : 'no time added';
  return (
    <Card
      role="group"
      aria-label="Running total"
      className="flex-row flex-wrap items-center justify-between gap-3 p-4"
    >
      <View className="shrink">
        <Text variant="secondary" weight="medium" color="mutedText">
          Approved so far
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {formatPrice(priceCents, project.currency)}
        </Text>
        <Text variant="secondary" color="mutedText">
          {`${formatCount(approvalCount, 'item')} · ${addedDays}`}
        </Text>
      </View>
      <Button
        label="Report"
        icon={Share}
        variant="secondary"
        size="compact"
        onPress={() =>
          navigation.navigate('Report', {
            projectId: project.id,
            filter: { type: ['change_order'] },
          })
        }
      />
    </Card>
  );
}
