import { isDeepStrictEqual } from 'node:util';
import type { Role } from '../../policy.js';
import type { ParentType } from '../media/tables.js';
import type { Row } from '../sync/rows.js';

export const parentCollections = { post: 'posts', task: 'tasks', comment: 'comments' } as const;

export type ParentRow<Type extends ParentType = ParentType> = Row<(typeof parentCollections)[Type]>;

type MediaLists = Pick<ParentRow, 'mediaIds' | 'teamMediaIds'>;

export function isMediaHidden(parent: MediaLists, mediaId: string, role: Role): boolean {
  return role === 'client' && parent.teamMediaIds.includes(mediaId);
}

export function getReadableMediaIds(parent: MediaLists, role: Role): string[] {
  return parent.mediaIds.filter(mediaId => !isMediaHidden(parent, mediaId, role));
}

/** Returns the edited list with the references that were hidden from the editor, which remain. */
export function mergeMediaIds(parent: MediaLists, editedIds: string[] | undefined, role: Role) {
  if (!editedIds) return parent.mediaIds;
  const hiddenIds = parent.mediaIds.filter(mediaId => isMediaHidden(parent, mediaId, role));
  return [...new Set([...editedIds, ...hiddenIds])];
}

/** Returns every file that an item lists, including the photos of options and decisions. */
export function getLinkedMediaIds(parent: ParentRow): string[] {
  const choices = 'options' in parent ? [...parent.options, ...parent.decisions] : [];
  return [...new Set([...parent.mediaIds, ...choices.flatMap(choice => choice.mediaId ?? [])])];
}

/** Whether `changes` differs from `parent` in a field that it defines. */
export function hasEdits<Parent extends ParentRow>(parent: Parent, changes: Partial<Parent>) {
  return Object.entries(changes).some(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, parent[field as keyof Parent]),
  );
}
