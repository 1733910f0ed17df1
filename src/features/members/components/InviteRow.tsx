import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconTile, Text } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import { formatExpiry, isExpired, type Invite } from '../domain/invites';

const deliveryProblems = {
  delayed: { tone: 'warning', message: "E-mail delayed. We'll keep trying." },
  failed: { tone: 'danger', message: "E-mail couldn't be delivered." },
  sending: undefined,
  sent: undefined,
} as const;

interface InviteRowProps {
  invite: Invite;
  onSelect: (subject: { invite: Invite }) => void;
}

export const InviteRow = memo(function InviteRow({ invite, onSelect }: InviteRowProps) {
  const now = new Date();
  const hasExpired = isExpired(invite, now);
  const problem = hasExpired ? undefined : deliveryProblems[invite.deliveryStatus];
  return (
    <Pressable
      role="button"
      onPress={() => onSelect({ invite })}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
    >
      {hasExpired ? (
        <IconTile icon={Clock} tone="neutral" />
      ) : (
        <IconTile icon={problem ? MailWarning : Mail} tone={problem?.tone ?? 'info'} />
      )}
      <View className="flex-1">
        <Text weight="medium">{invite.email}</Text>
        <Text variant="secondary" color="mutedText">
          {`${roleLabels[invite.role]} · ${formatExpiry(invite, now)}`}
        </Text>
        {problem && (
          <Text variant="secondary" weight="semibold" color={problem.tone}>
            {problem.message}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="mutedText" size={18} />
    </Pressable>
  );
});
