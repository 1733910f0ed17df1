import { z } from 'zod';
import type { PostRow } from '../../database/tables/posts.js';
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
    commentCount: z.int(),
    performedAt: timestampSchema,
    createdAt: timestampSchema,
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
  performedAt: performedAtSchema,
});

export const createPostSchema = postFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreatePost' });
export const updatePostSchema = postFieldsSchema
  .extend({ base: messageBaseSchema })
  .partial()
  .meta({ id: 'UpdatePost' });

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
    commentCount: row.commentCount,
    performedAt: row.performedAt,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}
