import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { Member, Visibility } from '../../../shared/api/types';
import { useCurrentUser } from '../../../shared/session/hooks';
import { listReaders } from '../../projects';
import { findMentionQuery, inferCaretIndex, insertMention, matchMembers } from '../domain/mentions';
import type { MessageDraft } from '../domain/message';

type MentionFields = Pick<MessageDraft, 'text' | 'pickedUserIds'>;

interface MentionInputOptions {
  members: Member[];
  visibility: Visibility;
  value: MentionFields;
  onChange: (value: MentionFields) => void;
}

/** Returns the props of a `MessageInput` and of the `MentionPicker` that typing "@" opens. */
export function useMentionInput({ members, visibility, value, onChange }: MentionInputOptions) {
  const { text, pickedUserIds } = value;
  const userId = useCurrentUser().id;
  const inputRef = useRef<TextInput>(null);
  const [caretIndex, setCaretIndex] = useState(0);
  const query = findMentionQuery(text, caretIndex);
  const otherMembers = listReaders(members, visibility).filter(member => member.userId !== userId);

  function changeText(nextText: string) {
    setCaretIndex(inferCaretIndex(text, nextText));
    onChange({ text: nextText, pickedUserIds });
  }

  function pickMember(member: Member) {
    if (!query) return;
    setCaretIndex(0);
    onChange({
      text: insertMention(text, query, member.name),
      pickedUserIds: [...pickedUserIds, member.userId],
    });
    inputRef.current?.focus();
  }

  return {
    inputProps: { ref: inputRef, value: text, onChangeText: changeText },
    pickerProps: {
      members: query ? matchMembers(otherMembers, query.prefix) : [],
      onPick: pickMember,
    },
  };
}
