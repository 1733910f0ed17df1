import { z } from 'zod';
import { postKinds, type PostRow } from '../../database/tables/posts.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../../http/fields.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import { getReadableMediaIds } from '../attachments/parents.js';
import { mediaIdsSchema, messageBaseSchema } from '../attachments/schemas.js';
import { mentionedUserIdsSchema } from '../members/mentions.js';
import { personSchema } from '../members/schemas.js';
import { performedAtSchema } from '../writes/performedAt.js';

export const postSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    authorId: idSchema,
    text: z.string(),
    roomId: idSchema,
    categoryId: idSchema,
    mediaIds: z.array(idSchema),
    mentionedUserIds: z.array(idSchema),
    visibility: visibilitySchema,
    isAudienceLocked: z.boolean().describe('Whether only a Pro can show it to everyone'),
    kind: z.enum(postKinds),
    notifiesClients: z.boolean(),
    clientViews: z
      .array(z.object({ userId: idSchema, seenAt: timestampSchema }))
      .describe('The clients who have seen a post with notifiesClients'),
    commentCount: z.int(),
    performedAt: timestampSchema,
    createdAt: timestampSchema.describe('For a client, when a team-only post was shared'),
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });

const postFieldsSchema = z.object({
  text: createTextSchema('A post', limits.postTextLength).optional(),
  roomId: z.uuid('Choose a room.'),
  categoryId: z.uuid('Choose a category.'),
  mediaIds: mediaIdsSchema.optional(),
  mentionedUserIds: mentionedUserIdsSchema.optional(),
  visibility: visibilitySchema.optional(),
  notifiesClients: z.boolean().optional().describe('Takes effect once the clients can read it'),
  performedAt: performedAtSchema,
});

export const createPostSchema = postFieldsSchema
  .extend({
    id: idSchema.optional(),
    kind: z
      .enum(postKinds)
      .optional()
      .describe('Only a Pro can create a weekly_update, which is e-mailed to the clients'),
  })
  .meta({ id: 'CreatePost' });
export const updatePostSchema = postFieldsSchema
  .extend({ base: messageBaseSchema })
  .partial()
  .meta({ id: 'UpdatePost' });

export const questionSchema = z
  .object({
    threadType: z.enum(['post', 'task']),
    threadId: idSchema,
    messageId: idSchema.describe('The latest post or comment that needs a reply'),
    author: personSchema,
    excerpt: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Question' });

export const dismissalSchema = z.object({
  threadId: idSchema,
  createdUntil: timestampSchema.describe('A message that arrived later still needs a reply'),
});

export type Question = z.infer<typeof questionSchema>;
export type DismissalInput = z.infer<typeof dismissalSchema>;
export type Post = z.infer<typeof postSchema>;
export type CreatePostInput = z.infer<typeof createPostSchema>;
export type UpdatePostInput = z.infer<typeof updatePostSchema>;

export function serializePost(row: PostRow, role: Role): Post {
  return {
    id: row.id,
    projectId: row.projectId,
    authorId: row.authorId,
    text: row.text,
    roomId: row.roomId,
    categoryId: row.categoryId,
    mediaIds: getReadableMediaIds(row, role),
    mentionedUserIds: row.mentionedUserIds,
    visibility: row.visibility,
    isAudienceLocked: row.isAudienceLocked,
    kind: row.kind,
    notifiesClients: row.notifiesClients,
    clientViews: row.clientViews,
    commentCount: row.commentCount,
    performedAt: row.performedAt,
    createdAt: role === 'client' ? (row.sharedAt ?? row.createdAt) : row.createdAt,
    editedAt: row.editedAt,
  };
}
