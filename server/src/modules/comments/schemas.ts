import { z } from 'zod';
import type { CommentRow } from '../../database/tables/comments.js';
import { createTextSchema, idSchema, timestampSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import { getReadableMediaIds } from '../attachments/parents.js';
import { mediaIdsSchema, messageBaseSchema } from '../attachments/schemas.js';
import { mentionedUserIdsSchema } from '../members/mentions.js';
import { performedAtSchema } from '../writes/performedAt.js';

const parentFields = { parentType: z.enum(['post', 'task']), parentId: idSchema };

export const commentSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    ...parentFields,
    authorId: idSchema,
    text: z.string(),
    mediaIds: z.array(idSchema),
    mentionedUserIds: z.array(idSchema),
    performedAt: timestampSchema,
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Comment' });

const commentFieldsSchema = z.object({
  text: createTextSchema('A comment', limits.commentTextLength),
  mediaIds: mediaIdsSchema.optional(),
  mentionedUserIds: mentionedUserIdsSchema.optional(),
  base: messageBaseSchema.optional(),
  performedAt: performedAtSchema,
});

export const createCommentSchema = commentFieldsSchema
  .extend({ id: idSchema.optional(), ...parentFields })
  .meta({ id: 'CreateComment' });
export const updateCommentSchema = commentFieldsSchema.partial().meta({ id: 'UpdateComment' });

export type Comment = z.infer<typeof commentSchema>;
export type CreateCommentInput = z.infer<typeof createCommentSchema>;
export type UpdateCommentInput = z.infer<typeof updateCommentSchema>;

export function serializeComment(row: CommentRow, role: Role): Comment {
  return {
    id: row.id,
    projectId: row.projectId,
    parentType: row.parentType,
    parentId: row.parentId,
    authorId: row.authorId,
    text: row.text,
    mediaIds: getReadableMediaIds(row, role),
    mentionedUserIds: row.mentionedUserIds,
    performedAt: row.performedAt,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}
