import { activities } from './activities.js';
import { comments } from './comments.js';
import { media } from './media.js';
import { posts } from './posts.js';
import { tasks } from './tasks.js';

/** The tables that phones synchronize. Each needs a definition in `src/collections.ts`. */
export const collectionTables = { posts, tasks, comments, media, activities };

export type Collection = keyof typeof collectionTables;
export type CollectionTable = (typeof collectionTables)[Collection];
export type Row<Name extends Collection> = (typeof collectionTables)[Name]['$inferSelect'];

export const collections = Object.keys(collectionTables) as Collection[];

/** The collection of each `parentType` that a comment or an attachment can have. */
export const parentCollections = { post: 'posts', task: 'tasks', comment: 'comments' } as const;
