import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { ActionSheet } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { isExpired, type Invite } from '../domain/invites';
import { useInviteActions } from '../hooks/useInviteActions';

interface InviteSheetProps {
  project: ProjectView;
  invite: Invite;
  isVisible: boolean;
  onClose: () => void;
}

export function InviteSheet({ project, invite, ...sheetProps }: InviteSheetProps) {
  const { shareInvite, resendInvite, revokeInvite } = useInviteActions(project);
  const isEditable = project.can('manageProject');
  return (
    <ActionSheet
      {...sheetProps}
      title={invite.email}
      actions={[
        isEditable &&
          !isExpired(invite, new Date()) && {
            label: 'Share link',
            detail: 'Send it by text or chat. It works only for this address.',
            icon: Share2,
            onPress: () => shareInvite(invite),
          },
        isEditable && {
          label: 'Resend e-mail',
          detail: 'A new link for 7 more days. Earlier links stop working.',
          icon: Send,
          onPress: () => resendInvite(invite),
        },
        {
          label: 'Revoke invite',
          icon: Ban,
          isDestructive: true,
          onPress: () => revokeInvite(invite),
        },
      ]}
    />
  );
}
