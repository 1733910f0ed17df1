import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { CardGroup, IconTile, ListRow } from '../../../shared/ui';

export function DeletionEffects() {
  return (
    <CardGroup>
      <ListRow
        leading={<IconTile icon={Eraser} tone="danger" />}
        title="Your details are erased"
        subtitle="Your e-mail, photo, passkeys and anything unsent on this phone. You leave every project."
      />
      <ListRow
        leading={<IconTile icon={MessageSquare} tone="info" />}
        title="What you shared stays"
        subtitle="Your posts, comments and files show “Former member” instead of your name."
      />
      <ListRow
        leading={<IconTile icon={BadgeCheck} tone="selection" />}
        title="Decisions keep your name"
        subtitle="Selections that you approved are part of the project's record."
      />
    </CardGroup>
  );
}
