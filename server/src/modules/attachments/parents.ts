import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../context.js';
import { parentCollections, type Row } from '../../database/tables/collections.js';
import type { MediaRow, ParentType } from '../../database/tables/media.js';
import { canRead, type Role } from '../../policy.js';
import { findRow } from '../sync/rows.js';
import { mergeList } from '../writes/lists.js';

export type ParentRow<Type extends ParentType = ParentType> = Row<(typeof parentCollections)[Type]>;

export type LabelIds = Pick<MediaRow, 'roomId' | 'categoryId'>;

interface ParentDefinition<Type extends ParentType> {
  listMediaIds: (parent: ParentRow<Type>) => string[];
  /** Returns the room and the category that the parent's attachments inherit. */
  getLabelIds: (parent: ParentRow<Type>, context: Context) => LabelIds;
}

const parentDefinitions: { [Type in ParentType]: ParentDefinition<Type> } = {
  post: {
    listMediaIds: post => post.mediaIds,
    getLabelIds: ({ roomId, categoryId }) => ({ roomId, categoryId }),
  },
  task: {
    listMediaIds: ({ mediaIds, options, decisions }) => [
      ...mediaIds,
      ...decisions.flatMap(decision => decision.mediaIds),
      ...[...options, ...decisions].flatMap(choice => choice.mediaId ?? []),
    ],
    getLabelIds: ({ roomId }) => ({ roomId, categoryId: null }),
  },
  comment: {
    listMediaIds: comment => comment.mediaIds,
    getLabelIds: ({ parentType, parentId }, context) =>
      getLabelIds(context, parentType, findRow(context, parentCollections[parentType], parentId)!),
  },
};

type MediaLists = Pick<ParentRow, 'mediaIds' | 'teamMediaIds'>;

export function isMediaHidden(parent: MediaLists, mediaId: string, role: Role): boolean {
  return !canRead(role, 'team') && parent.teamMediaIds.includes(mediaId);
}

export function getReadableMediaIds(parent: MediaLists, role: Role): string[] {
  return parent.mediaIds.filter(mediaId => !isMediaHidden(parent, mediaId, role));
}

interface MediaEdit {
  mediaIds?: string[];
  base?: { mediaIds?: string[] };
}

/** Applies an edit's additions and removals. Without `base`, the author saw what `role` can read. */
export function mergeMediaIds(parent: MediaLists, { mediaIds, base }: MediaEdit, role: Role) {
  if (!mediaIds) return parent.mediaIds;
  return mergeList({
    base: base?.mediaIds ?? getReadableMediaIds(parent, role),
    edited: mediaIds,
    current: parent.mediaIds,
  });
}

/** Returns every file that an item lists, including the photos of options and decisions. */
export function getLinkedMediaIds<Type extends ParentType>(type: Type, parent: ParentRow<Type>) {
  return [...new Set(parentDefinitions[type].listMediaIds(parent))];
}

export function getLabelIds<Type extends ParentType>(
  context: Context,
  type: Type,
  parent: ParentRow<Type>,
): LabelIds {
  return parentDefinitions[type].getLabelIds(parent, context);
}

/** Whether `changes` differs from `parent` in a field that it defines. */
export function hasEdits<Parent extends ParentRow>(parent: Parent, changes: Partial<Parent>) {
  return Object.entries(changes).some(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, parent[field as keyof Parent]),
  );
}
