import type { Change } from './changes';
import type { Collection, Rows } from './collections';

/** What the cache and the outbox need to know about a synchronized collection. */
export interface CollectionDefinition<Row> {
  /** The stored rows that a project's feed waits for are read into memory first. */
  isReadFirst: boolean;
  /** The change that deletes a row, or null when only the server writes the collection. */
  deletionType: Extract<Change, { body: null }>['type'] | null;
  /** Returns the text by which users recognize the row. */
  getTitle(row: Row): string;
  /** Returns the id of the post or task that the server deletes the row with. */
  getParentId(row: Row): string | undefined;
  /** Lists the files that the row displays. */
  listMediaIds(row: Row): string[];
}

/** One definition per collection. Its list route is `GET /projects/{id}/<collection>`. */
const collectionDefinitions: { [Name in Collection]: CollectionDefinition<Rows[Name]> } = {
  posts: {
    isReadFirst: true,
    deletionType: 'post.delete',
    getTitle: post => post.text,
    getParentId: () => undefined,
    listMediaIds: post => post.mediaIds,
  },
  tasks: {
    isReadFirst: false,
    deletionType: 'task.delete',
    getTitle: task => task.title,
    getParentId: () => undefined,
    listMediaIds: task => [
      ...task.mediaIds,
      ...task.options.flatMap(option => option.mediaId ?? []),
    ],
  },
  comments: {
    isReadFirst: false,
    deletionType: 'comment.delete',
    getTitle: comment => comment.text,
    getParentId: comment => comment.parentId,
    listMediaIds: comment => comment.mediaIds,
  },
  media: {
    isReadFirst: true,
    deletionType: 'media.delete',
    getTitle: file => file.fileName,
    getParentId: () => undefined,
    listMediaIds: () => [],
  },
  activities: {
    isReadFirst: false,
    deletionType: null,
    getTitle: activity => activity.field,
    getParentId: activity => activity.taskId,
    listMediaIds: () => [],
  },
};

export const collections = Object.keys(collectionDefinitions) as Collection[];

export function getDefinition<Name extends Collection>(
  collection: Name,
): CollectionDefinition<Rows[Name]> {
  return collectionDefinitions[collection];
}
