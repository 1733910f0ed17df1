import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { formatPrice } from '../../../../shared/money/amounts';
import { computeRunningTotal } from '../../../../shared/money/runningTotal';
import { useCollection } from '../../../../shared/sync/hooks';
import { CardGroup, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { formatAddedDays } from '../../domain/changeOrders';

function PriceRow({ label, value, isMuted }: { label: string; value: string; isMuted?: boolean }) {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3.5 py-2"
    >
      <Text color={isMuted ? 'mutedText' : 'foreground'}>{label}</Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

/** A change order's price and time, with the project's running total. */
export function PriceTable({ project, task }: { project: ProjectView; task: Task }) {
  const { rows: tasks, isLoading } = useCollection(project.id, 'tasks');
  const totalCents = computeRunningTotal(tasks).priceCents;
  const priceCents = task.priceCents ?? 0;
  const format = (cents: number) => formatPrice(cents, project.currency);
  return (
    <View className="mt-3">
      <CardGroup>
        <PriceRow label={priceCents < 0 ? 'Credit' : 'Price'} value={format(priceCents)} />
        <PriceRow label="Time added" value={formatAddedDays(task.addedDayCount)} />
        {!isLoading && <PriceRow label="Approved so far" value={format(totalCents)} isMuted />}
        {!isLoading && task.status !== 'done' && (
          <PriceRow label="With this change" value={format(totalCents + priceCents)} isMuted />
        )}
      </CardGroup>
    </View>
  );
}
