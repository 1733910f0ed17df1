import { View } from 'react-native';
import type { Role } from '../../../shared/api/types';
import { CardGroup, SectionLabel, Text } from '../../../shared/ui';
import type { Invite } from '../domain/invites';
import { roleTexts } from '../domain/roles';
import { RoleChips } from './RoleChips';

interface RepeatedInvitesProps {
  invites: Invite[];
  getRole: (email: string) => Role;
  onChooseRole: (email: string, role: Role) => void;
}

function formatOutcome(currentRole: Role, role: Role): string {
  return role === currentRole
    ? `Gets a new link and stays ${roleTexts[role].phrase}.`
    : `Changes from ${roleTexts[currentRole].phrase} to ${roleTexts[role].phrase}.`;
}

/** The typed addresses that already have an open invite. */
export function RepeatedInvites({ invites, getRole, onChooseRole }: RepeatedInvitesProps) {
  if (invites.length === 0) return null;
  return (
    <>
      <SectionLabel label="Already invited" />
      <CardGroup>
        {invites.map(({ email, role }) => (
          <View key={email} className="px-4 pb-1.5 pt-3">
            <Text weight="semibold">{email}</Text>
            <Text variant="secondary" color={getRole(email) === role ? 'mutedText' : 'warning'}>
              {formatOutcome(role, getRole(email))}
            </Text>
            <RoleChips
              invitee={email}
              value={getRole(email)}
              onChange={nextRole => onChooseRole(email, nextRole)}
            />
          </View>
        ))}
      </CardGroup>
    </>
  );
}
