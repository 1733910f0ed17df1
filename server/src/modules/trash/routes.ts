import { createListSchema, idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { sendBlob } from '../media/delivery.js';
import { mediaSchema } from '../media/schemas.js';
import { postSchema } from '../posts/schemas.js';
import { taskSchema } from '../tasks/schemas.js';
import { getDeletedThumbnailKey, listDeletedItems } from './listing.js';
import { restoreMedia, restorePost, restoreTask } from './restore.js';
import { deletedItemSchema } from './schemas.js';

export const trashRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/trash',
    summary: 'List the deleted posts, tasks and files that the caller can restore',
    params: idParams,
    reply: createListSchema(deletedItemSchema),
    handle: async ({ context, caller, params }) => ({
      items: await listDeletedItems(context, caller, params.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/deleted-thumbnail',
    summary: 'Download the small thumbnail of a file in Recently deleted',
    params: idParams,
    replyType: 'image/jpeg',
    handle: ({ context, caller, params, response }) =>
      sendBlob(context, response, getDeletedThumbnailKey(context, caller, params.id), 'image/jpeg'),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/restore',
    summary: 'Restore a deleted post with its comments and attachments',
    params: idParams,
    reply: postSchema,
    handle: ({ context, caller, params }) => restorePost(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/restore',
    summary: 'Restore a deleted task with its comments and attachments',
    params: idParams,
    reply: taskSchema,
    handle: ({ context, caller, params }) => restoreTask(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/media/:id/restore',
    summary: 'Restore a deleted file with its versions, to its item if that exists',
    params: idParams,
    reply: mediaSchema,
    handle: ({ context, caller, params }) => restoreMedia(context, caller, params.id),
  }),
];
