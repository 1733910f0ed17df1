import { memo } from 'react';
import type { Member } from '../../../shared/api/types';
import { Avatar, ListRow } from '../../../shared/ui';

interface MemberRowProps {
  member: Member;
  isSelf: boolean;
  /** Omit it when the user has no action on this member. */
  onSelect?: (subject: { member: Member }) => void;
}

export const MemberRow = memo(function MemberRow({ member, isSelf, onSelect }: MemberRowProps) {
  return (
    <ListRow
      leading={<Avatar person={member} size={40} />}
      title={isSelf ? `${member.name} (you)` : member.name}
      subtitle={member.email}
      onPress={onSelect && (() => onSelect({ member }))}
    />
  );
});
