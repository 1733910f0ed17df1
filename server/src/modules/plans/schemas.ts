import { z } from 'zod';
import { createTextSchema, idParams, idSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';

export const sheetParams = idParams.extend({ sheetId: z.string() });

const versionNumberSchema = z.coerce.number().int().positive().optional();

export const versionQuery = z.object({
  version: versionNumberSchema.describe('The current version by default'),
});

export const sheetImageQuery = versionQuery.extend({
  size: z.enum(['full', 'thumbnail']).default('full'),
});

export const comparisonQuery = versionQuery.extend({
  earlierVersion: versionNumberSchema.describe('By default, the last earlier one with this sheet'),
});

export const correctSheetSchema = z
  .object({
    number: createTextSchema('The number', limits.sheetNumberLength).nullable(),
    title: createTextSchema('The title', limits.sheetTitleLength).nullable(),
  })
  .partial()
  .meta({ id: 'CorrectSheet' });

export const documentSearchQuery = z.object({
  query: z.string().max(limits.searchQueryLength),
  projectId: z.string().optional(),
  mediaId: z.string().optional(),
});

export const documentMatchSchema = z
  .object({ mediaId: idSchema, projectId: idSchema, pageNumber: z.int(), excerpt: z.string() })
  .meta({ id: 'DocumentMatch' });

export type CorrectSheetInput = z.infer<typeof correctSheetSchema>;
export type DocumentSearchQuery = z.infer<typeof documentSearchQuery>;
export type DocumentMatch = z.infer<typeof documentMatchSchema>;
