import { z } from 'zod';
import { mediaKinds, type MediaRow } from '../../database/tables/media.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../../http/fields.js';
import { createJsonFieldSchema } from '../../http/jsonField.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import {
  pinFieldSchema,
  pinSchema,
  serializePin,
  serializeSheetSet,
  sheetSetSchema,
} from '../sheets/schemas.js';
import { revealedContentSchema } from '../writes/revealedContent.js';
import { FORBIDDEN_NAME_CHARACTERS } from './fileNames.js';
import { getTakenAt } from './takenAt.js';

const captionSchema = createTextSchema('The caption', limits.captionLength);

export const mediaSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    uploaderId: idSchema,
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    kind: z.enum(mediaKinds),
    width: z.int().nullable(),
    height: z.int().nullable(),
    roomId: idSchema.nullable(),
    categoryId: idSchema.nullable(),
    visibility: visibilitySchema,
    takenAt: timestampSchema.describe('When the photo was captured, or else uploaded'),
    caption: z.string().nullable(),
    versionNumber: z.int(),
    versionNote: z.string().nullable().describe('What the version changed'),
    revisedAt: timestampSchema.nullable().describe('When a version after the first was added'),
    sheetSet: sheetSetSchema.nullable().describe('Null unless the file is a plan'),
    pin: pinSchema.nullable(),
    revisedBy: idSchema.nullable().describe('Who added the current version; null for the first'),
    hasOthersVersions: z
      .boolean()
      .describe('Whether someone other than the uploader added a version'),
    isAudienceLocked: z.boolean().describe('Whether only a Pro can show the file to everyone'),
    isSharedWithTrades: z.boolean().describe('Whether every job link of the project lists it'),
    hasThumbnail: z.boolean(),
    isAttachment: z.boolean().describe('Whether the file follows a post, task or comment'),
    isLocked: z.boolean().describe('Whether a decision keeps the file'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Media' });

export const uploadFieldsSchema = z.object({
  projectId: idSchema,
  id: idSchema.optional(),
  fileName: z.string().optional(),
  roomId: idSchema.optional(),
  categoryId: idSchema.optional(),
  visibility: visibilitySchema.optional(),
  isAttachment: z.stringbool().optional(),
  pin: pinFieldSchema.optional(),
  takenAt: z.iso
    .datetime({ offset: true, local: true })
    .optional()
    .describe("Precedes the photo's EXIF time. Without an offset it is in the project's zone"),
  caption: captionSchema.optional(),
});

const mediaBaseSchema = z
  .object({
    visibility: visibilitySchema,
    versionNumber: z.int().positive(),
    revealed: revealedContentSchema,
  })
  .partial()
  .meta({ id: 'MediaBase', description: 'The values that the author saw' });

export const versionFieldsSchema = uploadFieldsSchema.pick({ fileName: true }).extend({
  newName: z.string().trim().optional().describe("The document's name from now on"),
  versionNote: createTextSchema('The note', limits.versionNoteLength).optional(),
  base: createJsonFieldSchema(mediaBaseSchema).describe('A MediaBase as JSON').optional(),
});

export const updateMediaSchema = z
  .object({
    fileName: createRequiredTextSchema('The name', limits.fileNameLength).refine(
      name => !name.match(FORBIDDEN_NAME_CHARACTERS),
      "The name can't contain slashes or line breaks.",
    ),
    roomId: idSchema.nullable(),
    categoryId: idSchema.nullable(),
    visibility: visibilitySchema,
    pin: pinSchema.nullable(),
    caption: captionSchema.nullable(),
    isPlan: z.boolean().describe('Whether a PDF opens as sheets, whatever was detected'),
    isSharedWithTrades: z.boolean(),
    base: mediaBaseSchema,
  })
  .partial()
  .meta({ id: 'UpdateMedia' });

export const transferMediaSchema = z
  .object({ targetProjectId: idSchema, visibility: visibilitySchema.optional() })
  .meta({ id: 'TransferMedia' });

export const shareLinkSchema = z
  .object({ url: z.url(), expiresAt: timestampSchema })
  .meta({ id: 'ShareLink' });

export const mediaVersionSchema = mediaSchema
  .pick({
    versionNumber: true,
    versionNote: true,
    fileName: true,
    mime: true,
    sizeBytes: true,
    uploaderId: true,
    createdAt: true,
  })
  .meta({ id: 'MediaVersion' });

export type Media = z.infer<typeof mediaSchema>;
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UpdateMediaInput = z.infer<typeof updateMediaSchema>;
export type VersionFields = z.infer<typeof versionFieldsSchema>;
export type TransferMediaInput = z.infer<typeof transferMediaSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type MediaVersion = z.infer<typeof mediaVersionSchema>;

export function serializeMedia(row: MediaRow, role: Role): Media {
  return {
    id: row.id,
    projectId: row.projectId,
    uploaderId: row.uploaderId,
    fileName: row.fileName,
    mime: row.mime,
    sizeBytes: row.sizeBytes,
    kind: row.kind,
    width: row.width,
    height: row.height,
    roomId: row.roomId,
    categoryId: row.categoryId,
    visibility: row.visibility,
    takenAt: getTakenAt(row),
    caption: row.caption,
    versionNumber: row.versionNumber,
    versionNote: row.versionNote,
    revisedAt: row.revisedAt,
    sheetSet: row.sheetSet && serializeSheetSet(row.sheetSet, role),
    pin: serializePin(row.pin, role),
    revisedBy: row.revisedBy,
    hasOthersVersions: row.hasOthersVersions,
    isAudienceLocked: row.isAudienceLocked,
    isSharedWithTrades: row.isSharedWithTrades,
    hasThumbnail: row.gridThumbnailKey !== null,
    isAttachment: row.isUnclaimed || row.parentId !== null,
    isLocked: row.isLocked,
    createdAt: row.createdAt,
  };
}
