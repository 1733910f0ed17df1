import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { defineCollectionRoute } from '../sync/routes.js';
import {
  createCommentSchema,
  commentSchema,
  serializeComment,
  updateCommentSchema,
} from './schemas.js';
import { createComment, deleteComment, updateComment } from './service.js';

export const commentRoutes = [
  defineCollectionRoute('comments', commentSchema, serializeComment),
  defineRoute({
    method: 'post',
    path: '/projects/:id/comments',
    summary: 'Create a comment',
    params: idParams,
    body: createCommentSchema,
    reply: commentSchema,
    status: 201,
    hasSharedCommit: true,
    handle: ({ context, caller, params, body }) => createComment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/comments/:id',
    summary: 'Change the given fields of a comment',
    params: idParams,
    body: updateCommentSchema,
    reply: commentSchema,
    hasSharedCommit: true,
    handle: ({ context, caller, params, body }) => updateComment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete a comment',
    params: idParams,
    hasSharedCommit: true,
    handle: ({ context, caller, params }) => deleteComment(context, caller, params.id),
  }),
];
