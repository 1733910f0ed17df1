import { createDisconnectSignal } from '../../http/disconnection.js';
import { createListSchema, idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { sendBlob } from '../media/delivery.js';
import { loadVersion } from '../media/versions.js';
import { serializeSheetSet, sheetSchema, sheetSetSchema } from '../sheets/schemas.js';
import { buildSheetSet, isPlan } from '../sheets/sheetSets.js';
import { loadReadableRow } from '../sync/access.js';
import { loadSheet } from './access.js';
import { compareVersions } from './comparison.js';
import { correctSheet } from './corrections.js';
import { searchDocuments } from './documentSearch.js';
import {
  comparisonQuery,
  correctSheetSchema,
  documentMatchSchema,
  documentSearchQuery,
  sheetImageQuery,
  sheetParams,
  versionQuery,
} from './schemas.js';

export const planRoutes = [
  defineRoute({
    method: 'get',
    path: '/media/:id/sheets',
    summary: "List a plan's sheets. A PDF that is not a plan has none",
    params: idParams,
    query: versionQuery,
    reply: sheetSetSchema,
    handle({ context, caller, params, query }) {
      const { row, member } = loadReadableRow(context, caller.userId, 'media', params.id);
      const sheetSet = buildSheetSet(
        context,
        loadVersion(context, caller, params.id, query.version),
      );
      return isPlan(context, row)
        ? serializeSheetSet(sheetSet, member.role)
        : { ...sheetSet, items: [], earlierItems: [] };
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/media/:id/sheets/:sheetId',
    summary: "Correct a sheet's number or title",
    params: sheetParams,
    body: correctSheetSchema,
    reply: sheetSchema,
    handle: ({ context, caller, params, body }) => correctSheet(context, caller, params, body),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/sheets/:sheetId/image',
    summary: 'Download a sheet as an image',
    params: sheetParams,
    query: sheetImageQuery,
    replyType: 'image/webp',
    handle({ context, caller, params, query, response }) {
      const { imageKey, thumbnailKey } = loadSheet(context, caller, params, query.version);
      return sendBlob(
        context,
        response,
        (query.size === 'full' ? imageKey : thumbnailKey)!,
        'image/webp',
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/sheets/:sheetId/comparison',
    summary: 'Download an overlay of two versions of a sheet: removed lines red, added lines blue',
    params: sheetParams,
    query: comparisonQuery,
    replyType: 'image/webp',
    async handle({ context, caller, params, query, response }) {
      const signal = createDisconnectSignal(response);
      const image = await compareVersions(context, caller, params, query, signal);
      response.type('image/webp').send(image);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/search/documents',
    summary: "Find words in the PDFs of the caller's projects",
    query: documentSearchQuery,
    reply: createListSchema(documentMatchSchema),
    handle: ({ context, caller, query }) => ({ items: searchDocuments(context, caller, query) }),
  }),
];
