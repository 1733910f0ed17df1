import type { Contact, Member } from '../../../shared/api/types';
import type { Invite } from './invites';
import { rolesByRank, roleTexts } from './roles';

type Entry =
  | { type: 'member'; member: Member }
  | { type: 'invite'; invite: Invite }
  | { type: 'contact'; contact: Contact }
  | { type: 'addContact' };

export type PeopleListItem = { key: string } & (
  | { type: 'heading'; title: string; count: number | undefined }
  | (Entry & { isFirst: boolean; isLast: boolean })
);

function getEntryKey(entry: Entry): string {
  if (entry.type === 'member') return entry.member.userId;
  if (entry.type === 'invite') return entry.invite.id;
  return entry.type === 'contact' ? `contact ${entry.contact.id}` : entry.type;
}

function createSection(title: string, entries: Entry[]): PeopleListItem[] {
  if (entries.length === 0) return [];
  const personCount = entries.filter(entry => entry.type !== 'addContact').length;
  return [
    { key: title, type: 'heading', title, count: personCount || undefined },
    ...entries.map((entry, index) => ({
      ...entry,
      key: getEntryKey(entry),
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Lists the invites, which may need action, then the members by role and name, then the trades. */
export function createPeopleList(
  members: Member[],
  invites: Invite[],
  {
    contacts = [],
    isAddingAllowed = false,
  }: { contacts?: Contact[]; isAddingAllowed?: boolean } = {},
): PeopleListItem[] {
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
    ...createSection('Trades', [
      ...contacts
        .filter(contact => !contact.isInvitee)
        .map(contact => ({ type: 'contact' as const, contact })),
      ...(isAddingAllowed ? [{ type: 'addContact' as const }] : []),
    ]),
  ];
}
