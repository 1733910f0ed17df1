import { memo } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { Avatar } from '../../../shared/ui';
import { roleLabels } from '../../projects';
import { ChoiceRow } from './ChoiceRow';

interface SuggestionRowProps {
  suggestion: Schemas['InviteSuggestion'];
  isPicked: boolean;
  onToggle: (email: string) => void;
}

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  isPicked,
  onToggle,
}: SuggestionRowProps) {
  return (
    <ChoiceRow
      role="checkbox"
      title={suggestion.name}
      subtitle={`${roleLabels[suggestion.role]} in ${suggestion.projectName}`}
      leading={<Avatar person={suggestion} size={40} />}
      isChecked={isPicked}
      onPress={() => onToggle(suggestion.email)}
    />
  );
});
