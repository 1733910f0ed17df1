import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import type { Member } from '../../../shared/api/types';
import { Avatar, Text } from '../../../shared/ui';
import { roleLabels } from '../../projects';

/** Typing more of a name reaches the members beyond this count. */
const MAX_LISTED_COUNT = 20;
/** Leaves room for the field and the keyboard. */
const MAX_WINDOW_FRACTION = 0.2;

interface MentionPickerProps {
  members: Member[];
  onPick: (member: Member) => void;
}

export function MentionPicker({ members, onPick }: MentionPickerProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  if (members.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="-mx-4" style={{ maxHeight }}>
      {members.slice(0, MAX_LISTED_COUNT).map(member => (
        <Pressable
          key={member.userId}
          role="button"
          aria-label={`Mention ${member.name}, ${roleLabels[member.role]}`}
          onPress={() => onPick(member)}
          className="min-h-11 flex-row items-center gap-3 px-4 py-1.5 active:bg-muted"
        >
          <Avatar person={member} size={28} />
          <Text weight="medium" numberOfLines={1} className="flex-1">
            {member.name}
          </Text>
          <Text variant="secondary" color="mutedText">
            {roleLabels[member.role]}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
