import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../shared/ui/Notice';
import type { HiddenFilesWarning } from '../domain/hiddenFiles';

export function HiddenFilesNotice({ warning }: { warning: HiddenFilesWarning | undefined }) {
  if (!warning) return null;
  return (
    <Notice
      icon={Lock}
      tone={warning.isBlocking ? 'danger' : 'warning'}
      message={warning.message}
    />
  );
}
