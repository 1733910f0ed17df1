import { z } from 'zod';
import { idSchema, visibilitySchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { revealedContentSchema } from '../writes/revealedContent.js';

export const ATTACHMENT_LIMIT_MESSAGE = `You can attach up to ${limits.attachedPhotoCount} photos and ${limits.attachedDocumentCount} documents.`;

export const mediaIdsSchema = z
  .array(idSchema)
  .max(limits.attachedPhotoCount + limits.attachedDocumentCount, ATTACHMENT_LIMIT_MESSAGE)
  .overwrite(mediaIds => [...new Set(mediaIds)]);

/** The values of a post or comment that the author of an edit saw. */
export const messageBaseSchema = z
  .object({
    visibility: visibilitySchema,
    text: z.string(),
    mediaIds: z.array(idSchema),
    revealed: revealedContentSchema,
  })
  .partial()
  .meta({ id: 'MessageBase' });
