import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Notice } from './Notice';

/** Heads an editor that opened with a stored draft. */
export function RestoredDraftNotice({ onDiscard }: { onDiscard?: () => void }) {
  return (
    <Notice
      icon={PencilLine}
      tone="info"
      message="Draft restored"
      action={onDiscard && { label: 'Discard draft', onPress: onDiscard }}
      className="mb-3"
    />
  );
}
