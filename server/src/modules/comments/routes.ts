import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { commentSchema, createCommentSchema, updateCommentSchema } from './schemas.js';
import { createComment, deleteComment, updateComment } from './service.js';

export const commentRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/comments',
    summary: 'Create a comment',
    params: idParams,
    body: createCommentSchema,
    reply: commentSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createComment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/comments/:id',
    summary: 'Change the given fields of a comment',
    params: idParams,
    body: updateCommentSchema,
    reply: commentSchema,
    handle: ({ context, caller, params, body }) => updateComment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete a comment',
    params: idParams,
    handle: ({ context, caller, params }) => deleteComment(context, caller, params.id),
  }),
];
