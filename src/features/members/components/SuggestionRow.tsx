import { memo } from 'react';
import { View } from 'react-native';
import type { Role, Schemas } from '../../../shared/api/types';
import { Avatar } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import { ChoiceRow } from './ChoiceRow';
import { RoleChips } from './RoleChips';

interface SuggestionRowProps {
  suggestion: Schemas['InviteSuggestion'];
  /** The role to invite the person with, or undefined while they are not picked. */
  pickedRole: Role | undefined;
  onToggle: (email: string) => void;
  onChooseRole: (email: string, role: Role) => void;
}

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  pickedRole,
  onToggle,
  onChooseRole,
}: SuggestionRowProps) {
  return (
    <>
      <ChoiceRow
        role="checkbox"
        title={suggestion.name}
        subtitle={`${roleLabels[suggestion.role]} in ${suggestion.projectName}`}
        leading={<Avatar person={suggestion} size={40} />}
        isChecked={pickedRole !== undefined}
        onPress={() => onToggle(suggestion.email)}
      />
      {pickedRole && (
        <View className="px-4 pb-1.5">
          <RoleChips
            invitee={suggestion.name}
            value={pickedRole}
            onChange={role => onChooseRole(suggestion.email, role)}
          />
        </View>
      )}
    </>
  );
});
