import type { Role } from '../../../shared/api/types';
import { Chip, ChipGroup } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import { rolesByRank } from '../domain/roles';

interface RoleChipsProps {
  /** The name or address of the invitee. */
  invitee: string;
  value: Role;
  onChange: (role: Role) => void;
}

/** The role of one invitee. */
export function RoleChips({ invitee, value, onChange }: RoleChipsProps) {
  return (
    <ChipGroup label={`Role of ${invitee}`}>
      {[...rolesByRank].reverse().map(role => (
        <Chip
          key={role}
          role="radio"
          label={roleLabels[role]}
          accessibilityLabel={`Invite ${invitee} as ${roleLabels[role]}`}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </ChipGroup>
  );
}
