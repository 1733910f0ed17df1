import type { Task } from '../../../../shared/api/types';
import { formatPrice } from '../../../../shared/money/amounts';
import { Pill } from '../../../../shared/ui';
import { answerLabels } from '../../domain/changeOrders';
import { typeLabels } from '../../domain/labels';
import { stateStyles } from './stateStyles';

export function ChangeOrderPill({ task, currency }: { task: Task; currency: string }) {
  const answer = task.decisions[0]?.answer;
  const label = answer ? answerLabels[answer] : typeLabels.change_order;
  return (
    <Pill
      {...stateStyles[answer ?? 'waiting']}
      label={`${label} · ${formatPrice(task.priceCents ?? 0, currency)}`}
    />
  );
}
