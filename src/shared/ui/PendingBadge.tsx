import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PendingState } from '../sync/collections';
import { Pill } from './Chip';

/** Marks a row that has an unsent change. */
export function PendingBadge({ pending }: { pending: PendingState | undefined }) {
  if (!pending) return null;
  return pending.state === 'waiting' ? (
    <Pill label="Waiting to send" icon={Clock} />
  ) : (
    <Pill label="Not sent" icon={TriangleAlert} tone="danger" />
  );
}
