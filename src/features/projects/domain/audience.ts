import type { Member, Visibility } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';

/** Lists the members who can read an item, and so can be mentioned in it or assigned to it. */
export function listReaders(members: Member[], visibility: Visibility): Member[] {
  return members.filter(member => visibility === 'everyone' || member.role !== 'client');
}

export function formatAudience(visibility: Visibility, clients: Pick<Member, 'name'>[]): string {
  const names = formatList(clients.map(client => client.name));
  if (visibility === 'team')
    return names ? `Hidden from ${names}` : 'Hidden from any client you invite';
  if (!names) return 'Including any client you invite';
  return `Including your ${clients.length === 1 ? 'client' : 'clients'}, ${names}`;
}
