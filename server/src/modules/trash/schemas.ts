import { z } from 'zod';
import { mediaKinds } from '../../database/tables/media.js';
import { idSchema, timestampSchema, visibilitySchema } from '../../http/fields.js';
import { mediaSchema } from '../media/schemas.js';

export const deletedItemSchema = z
  .object({
    type: z.enum(['post', 'task', ...mediaKinds]),
    id: idSchema,
    title: z.string().describe("The start of a post's text, a task's title or a file's name"),
    ownerId: idSchema,
    visibility: visibilitySchema,
    files: z
      .array(
        mediaSchema.pick({ id: true, fileName: true, versionNumber: true, hasThumbnail: true }),
      )
      .describe('The deleted file, or the attachments that return with the post or task'),
    deletedAt: timestampSchema,
    expiresAt: timestampSchema.describe('When the item can no longer be restored'),
  })
  .meta({ id: 'DeletedItem' });

export type DeletedItem = z.infer<typeof deletedItemSchema>;
