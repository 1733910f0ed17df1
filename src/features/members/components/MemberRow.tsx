import { memo } from 'react';
import type { Member } from '../../../shared/api/types';
import { PersonRow } from '../../contacts';

interface MemberRowProps {
  member: Member;
  isSelf: boolean;
  /** Omit it when the user has no action on this member. */
  onSelect?: (subject: { member: Member }) => void;
}

export const MemberRow = memo(function MemberRow({ member, isSelf, onSelect }: MemberRowProps) {
  return (
    <PersonRow
      person={member}
      title={isSelf ? `${member.name} (you)` : member.name}
      details={[[member.trade, member.phone].filter(Boolean).join(' · '), member.email]}
      phone={isSelf ? null : member.phone}
      onPress={onSelect && (() => onSelect({ member }))}
    />
  );
});
