import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { createListSchema, idParams } from '../../http/fields.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { renderHtml } from '../../pages/layout.js';
import { loadReadableRow } from '../sync/access.js';
import { sendBlob, sendDownload } from './delivery.js';
import { withReceivedFile } from './multipart.js';
import {
  mediaSchema,
  mediaVersionSchema,
  shareLinkSchema,
  transferMediaSchema,
  updateMediaSchema,
  uploadFieldsSchema,
  versionFieldsSchema,
} from './schemas.js';
import { deleteMedia, updateMedia } from './service.js';
import { createShareLink, endedLinkPage, findSharedFile } from './shareLinks.js';
import { transferMedia } from './transfers.js';
import { uploadMedia } from './upload.js';
import { addVersion, listVersions, loadVersion } from './versions.js';

export const mediaRoutes = [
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
    method: 'patch',
    path: '/media/:id',
    summary: 'Rename a file, or change its room, category or visibility',
    params: idParams,
    body: updateMediaSchema,
    reply: mediaSchema,
    handle: ({ context, caller, params, body }) => updateMedia(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/media/:id',
    summary: 'Delete a file',
    params: idParams,
    handle: ({ context, caller, params }) => deleteMedia(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/content',
    summary: "Download a file's current version, or the given one",
    params: idParams,
    query: z.object({ version: z.coerce.number().int().positive().optional() }),
    replyType: 'application/octet-stream',
    handle: ({ context, caller, params, query, response }) =>
      sendDownload(context, response, loadVersion(context, caller, params.id, query.version)),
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
  defineRoute({
    method: 'get',
    path: '/media/:id/versions',
    summary: "List a document's versions, the current one first",
    params: idParams,
    reply: createListSchema(mediaVersionSchema),
    handle: ({ context, caller, params }) => ({ items: listVersions(context, caller, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/media/:id/versions',
    summary: 'Upload a new version of a document',
    params: idParams,
    multipartBody: versionFieldsSchema.extend({ file: z.file() }),
    reply: mediaSchema,
    status: 201,
    handle: ({ context, caller, params, request, response }) =>
      withReceivedFile({ context, request, response }, (file, body) => {
        const fields = parseInput(versionFieldsSchema, body, 'body');
        return addVersion(context, caller, params.id, fields, file);
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/media/:id/copy',
    summary: "Copy a file's current version to another project",
    params: idParams,
    body: transferMediaSchema,
    reply: mediaSchema,
    status: 201,
    handle: ({ context, caller, params, body }) =>
      transferMedia(context, caller, { ...body, mode: 'copy', mediaId: params.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/media/:id/move',
    summary: 'Move a file, with its versions, to another project',
    params: idParams,
    body: transferMediaSchema,
    reply: mediaSchema,
    handle: ({ context, caller, params, body }) =>
      transferMedia(context, caller, { ...body, mode: 'move', mediaId: params.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/media/:id/share',
    summary: 'Create a link that opens a file for one hour',
    params: idParams,
    reply: shareLinkSchema,
    status: 201,
    handle: ({ context, caller, params }) => createShareLink(context, caller, params.id),
  }),
  definePublicRoute({
    method: 'get',
    path: '/share/:token',
    summary: 'Download a shared file. A link that has ended answers 404 with an HTML page',
    params: z.object({ token: z.string() }),
    replyType: 'application/octet-stream',
    handle({ context, params, response }) {
      const file = findSharedFile(context, params.token);
      if (file) sendDownload(context, response, file);
      else response.status(404).type('html').send(renderHtml(endedLinkPage));
    },
  }),
];
