import { z } from 'zod';
import { idSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';

export const ATTACHMENT_LIMIT_MESSAGE = `You can attach up to ${limits.attachedPhotoCount} photos and ${limits.attachedDocumentCount} documents.`;

export const mediaIdsSchema = z
  .array(idSchema)
  .max(limits.attachedPhotoCount + limits.attachedDocumentCount, ATTACHMENT_LIMIT_MESSAGE)
  .overwrite(mediaIds => [...new Set(mediaIds)]);
