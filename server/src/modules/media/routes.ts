import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { loadReadableRow } from '../sync/access.js';
import { defineCollectionRoute } from '../sync/routes.js';
import { sendBlob } from './delivery.js';
import { withReceivedFile } from './multipart.js';
import { mediaSchema, serializeMedia, uploadFieldsSchema } from './schemas.js';
import { uploadMedia } from './upload.js';

export const mediaRoutes = [
  defineCollectionRoute('media', mediaSchema, serializeMedia),
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo or a document',
    multipartBody: uploadFieldsSchema.extend({ file: z.file() }),
    reply: mediaSchema,
    status: 201,
    handle: ({ context, caller, request, response }) =>
      withReceivedFile({ context, request, response }, (file, fields) =>
        uploadMedia(context, caller, parseInput(uploadFieldsSchema, fields, 'body'), file),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/content',
    summary: "Download a file's current version",
    params: idParams,
    replyType: 'application/octet-stream',
    handle({ context, caller, params, response }) {
      const { row } = loadReadableRow(context, caller.userId, 'media', params.id);
      sendBlob(context, response.attachment(row.fileName), row.storageKey, row.mime);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/thumbnail',
    summary: "Download a file's thumbnail",
    params: idParams,
    query: z.object({ size: z.enum(['feed', 'grid']).default('feed') }),
    replyType: 'image/jpeg',
    handle({ context, caller, params, query, response }) {
      const { row } = loadReadableRow(context, caller.userId, 'media', params.id);
      const key = query.size === 'feed' ? row.feedThumbnailKey : row.gridThumbnailKey;
      if (!key) throw createNotFoundError('thumbnail', params.id);
      sendBlob(context, response, key, 'image/jpeg');
    },
  }),
];
