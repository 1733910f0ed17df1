import { activitySchema, serializeActivity } from './modules/activities/schemas.js';
import { commentSchema, serializeComment } from './modules/comments/schemas.js';
import { mediaSchema, serializeMedia } from './modules/media/schemas.js';
import { removeNotificationsOfItem } from './modules/notifications/removal.js';
import { postSchema, serializePost } from './modules/posts/schemas.js';
import type { CollectionDefinitions } from './modules/sync/definitions.js';
import { serializeTask, taskSchema } from './modules/tasks/schemas.js';
import { getFileEntry, getPostEntry, getTaskEntry } from './modules/trash/listing.js';
import { purgeFiles, purgeItems } from './modules/trash/purge.js';

/** Modules read these from `Context`, so that sync imports no feature. */
export const collectionDefinitions: CollectionDefinitions = {
  posts: {
    resourceName: 'post',
    itemSchema: postSchema,
    serializeRow: serializePost,
    getUnclaimedOwnerId: null,
    onAudienceLoss: removeNotificationsOfItem,
    getTrashEntry: getPostEntry,
    purgeRows: (write, isExpired) => purgeItems(write, 'post', isExpired),
  },
  tasks: {
    resourceName: 'task',
    itemSchema: taskSchema,
    serializeRow: serializeTask,
    getUnclaimedOwnerId: null,
    onAudienceLoss: removeNotificationsOfItem,
    getTrashEntry: getTaskEntry,
    purgeRows: (write, isExpired) => purgeItems(write, 'task', isExpired),
  },
  comments: {
    resourceName: 'comment',
    itemSchema: commentSchema,
    serializeRow: serializeComment,
    getUnclaimedOwnerId: null,
    onAudienceLoss: removeNotificationsOfItem,
    getTrashEntry: null,
    purgeRows: (write, isExpired) => purgeItems(write, 'comment', isExpired),
  },
  media: {
    resourceName: 'file',
    itemSchema: mediaSchema,
    serializeRow: serializeMedia,
    getUnclaimedOwnerId: file => (file.isUnclaimed ? file.uploaderId : null),
    onAudienceLoss: removeNotificationsOfItem,
    getTrashEntry: getFileEntry,
    purgeRows: purgeFiles,
  },
  activities: {
    resourceName: 'activity',
    itemSchema: activitySchema,
    serializeRow: serializeActivity,
    getUnclaimedOwnerId: null,
    onAudienceLoss: null,
    getTrashEntry: null,
    purgeRows: null,
  },
};
