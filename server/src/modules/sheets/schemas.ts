import { z } from 'zod';
import {
  sheetChanges,
  sheetFailures,
  sheetSetStatuses,
  type SheetSet,
  type StoredPin,
} from '../../database/tables/sheetColumns.js';
import { idSchema } from '../../http/fields.js';
import { createJsonFieldSchema } from '../../http/jsonField.js';
import { canPerform, canRead, type Role } from '../../policy.js';

export const sheetSchema = z
  .object({
    id: idSchema.describe('The same for one sheet in every version of the plan'),
    versionNumber: z.int(),
    pageNumber: z.int(),
    number: z.string().nullable(),
    title: z.string().nullable(),
    change: z.enum(sheetChanges).nullable().describe('Against the previous version with sheets'),
    width: z.int().describe('Of the image, in pixels'),
    height: z.int(),
  })
  .meta({ id: 'Sheet' });

export const sheetSetSchema = z
  .object({
    status: z.enum(sheetSetStatuses),
    failure: z.enum(sheetFailures).nullable(),
    items: z.array(sheetSchema),
    earlierItems: z
      .array(sheetSchema)
      .describe('The last version of each sheet that is not among `items`. Empty for a client'),
  })
  .meta({ id: 'SheetSet' });

const fractionSchema = z.number().min(0).max(1);

export const pinSchema = z
  .object({ mediaId: idSchema, sheetId: idSchema, x: fractionSchema, y: fractionSchema })
  .meta({ id: 'Pin', description: 'A point on the upright sheet, from its top left corner' });

export const pinFieldSchema = createJsonFieldSchema(pinSchema).describe('A Pin as JSON');

export type Pin = z.infer<typeof pinSchema>;

export function serializePin(pin: StoredPin | null, role: Role): Pin | null {
  if (!pin || !canRead(role, pin.isTeamOnly ? 'team' : 'everyone')) return null;
  return { mediaId: pin.mediaId, sheetId: pin.sheetId, x: pin.x, y: pin.y };
}

export function serializeSheetSet(sheetSet: SheetSet, role: Role): SheetSet {
  const canReadHistory = canPerform({ userId: '', role }, 'readVersionHistory');
  return canReadHistory ? sheetSet : { ...sheetSet, earlierItems: [] };
}
