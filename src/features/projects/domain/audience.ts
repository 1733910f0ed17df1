import type { Member, Role, Visibility } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';
import type { ProjectView } from './projectView';

export function canRead(role: Role, visibility: Visibility): boolean {
  return visibility === 'everyone' || role !== 'client';
}

/** Lists the people who can read an item, and so can be mentioned in it or assigned to it. */
export function listReaders<Reader extends { role: Role }>(
  people: Reader[],
  visibility: Visibility,
): Reader[] {
  return people.filter(person => canRead(person.role, visibility));
}

export function formatAudience(visibility: Visibility, clients: Pick<Member, 'name'>[]): string {
  const names = formatList(clients.map(client => client.name));
  if (visibility === 'team')
    return names ? `Hidden from ${names}` : 'Hidden from any client you invite';
  if (!names) return 'Including any client you invite';
  return `Including your ${clients.length === 1 ? 'client' : 'clients'}, ${names}`;
}

/** Whether the user may change the audience of a saved item that `ownerId` created. */
export function canChangeAudience(
  project: Pick<ProjectView, 'can'>,
  { isAudienceLocked }: { isAudienceLocked: boolean },
  ownerId: string,
): boolean {
  return project.can(isAudienceLocked ? 'widenLockedAudience' : 'setVisibility', { ownerId });
}
