import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { dismissQuestions } from './questions.js';
import { createPostSchema, dismissalSchema, postSchema, updatePostSchema } from './schemas.js';
import { createPost, deletePost, updatePost } from './service.js';

export const postRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/posts',
    summary: 'Create a post',
    params: idParams,
    body: createPostSchema,
    reply: postSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createPost(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/posts/:id',
    summary: 'Change the given fields of a post',
    params: idParams,
    body: updatePostSchema,
    reply: postSchema,
    handle: ({ context, caller, params, body }) => updatePost(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete a post',
    params: idParams,
    handle: ({ context, caller, params }) => deletePost(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/dismissals',
    summary: "Dismiss a thread's questions without a reply",
    params: idParams,
    body: dismissalSchema,
    handle: ({ context, caller, params, body }) =>
      dismissQuestions(context, caller, params.id, body),
  }),
];
