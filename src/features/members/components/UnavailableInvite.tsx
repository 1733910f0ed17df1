import { Button, EmptyState } from '../../../shared/ui';
import type { UnavailableStatus } from '../domain/invites';

const NEW_INVITE_ADVICE = 'Ask the project owner for a new invite';

const unavailableTexts: Record<UnavailableStatus, { title: string; message: string }> = {
  expired: { title: 'This invite has expired', message: NEW_INVITE_ADVICE },
  revoked: { title: 'This invite was withdrawn', message: NEW_INVITE_ADVICE },
  accepted: { title: 'This invite was already used', message: NEW_INVITE_ADVICE },
  replaced: {
    title: 'This link was replaced',
    message: `Use the link in your newest invite e-mail. Can't find it? ${NEW_INVITE_ADVICE}.`,
  },
  unknown: {
    title: "We can't find this invite",
    message: `Check that you have the whole link. Still no luck? ${NEW_INVITE_ADVICE}.`,
  },
};

interface UnavailableInviteProps {
  status: UnavailableStatus;
  onClose: () => void;
}

export function UnavailableInvite({ status, onClose }: UnavailableInviteProps) {
  return (
    <EmptyState
      illustration={status === 'unknown' ? 'search' : 'locked'}
      {...unavailableTexts[status]}
    >
      <Button label="Close" variant="secondary" onPress={onClose} />
    </EmptyState>
  );
}
