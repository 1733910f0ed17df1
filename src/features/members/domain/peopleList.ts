import type { Member } from '../../../shared/api/types';
import type { Invite } from './invites';
import { rolesByRank, roleTexts } from './roles';

type Entry = { type: 'member'; member: Member } | { type: 'invite'; invite: Invite };

export type PeopleListItem = { key: string } & (
  | { type: 'heading'; title: string; count: number }
  | (Entry & { isFirst: boolean; isLast: boolean })
);

function createSection(title: string, entries: Entry[]): PeopleListItem[] {
  if (entries.length === 0) return [];
  return [
    { key: title, type: 'heading', title, count: entries.length },
    ...entries.map((entry, index) => ({
      ...entry,
      key: entry.type === 'member' ? entry.member.userId : entry.invite.id,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Lists the invites, which may need action, and then the members by role and name. */
export function createPeopleList(members: Member[], invites: Invite[]): PeopleListItem[] {
  const sortedMembers = [...members].sort((first, second) => first.name.localeCompare(second.name));
  return [
    ...createSection(
      'Invited',
      invites.map(invite => ({ type: 'invite', invite })),
    ),
    ...rolesByRank.flatMap(role =>
      createSection(
        roleTexts[role].plural,
        sortedMembers
          .filter(member => member.role === role)
          .map(member => ({ type: 'member', member })),
      ),
    ),
  ];
}
