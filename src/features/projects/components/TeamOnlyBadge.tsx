import Lock from 'lucide-react-native/icons/lock';
import type { Visibility } from '../../../shared/api/types';
import { Pill } from '../../../shared/ui';

export function TeamOnlyBadge({ visibility }: { visibility: Visibility }) {
  return visibility === 'team' ? <Pill label="Team only" icon={Lock} tone="warning" /> : null;
}
