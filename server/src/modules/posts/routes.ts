import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { defineCollectionRoute } from '../sync/routes.js';
import { createPostSchema, postSchema, serializePost, updatePostSchema } from './schemas.js';
import { createPost, deletePost, updatePost } from './service.js';

export const postRoutes = [
  defineCollectionRoute('posts', postSchema, serializePost),
  defineRoute({
    method: 'post',
    path: '/projects/:id/posts',
    summary: 'Create a post',
    params: idParams,
    body: createPostSchema,
    reply: postSchema,
    status: 201,
    hasSharedCommit: true,
    handle: ({ context, caller, params, body }) => createPost(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/posts/:id',
    summary: 'Change the given fields of a post',
    params: idParams,
    body: updatePostSchema,
    reply: postSchema,
    hasSharedCommit: true,
    handle: ({ context, caller, params, body }) => updatePost(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete a post',
    params: idParams,
    hasSharedCommit: true,
    handle: ({ context, caller, params }) => deletePost(context, caller, params.id),
  }),
];
