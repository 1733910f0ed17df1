import { z } from 'zod';
import {
  createDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  roleSchema,
  timestampSchema,
  zoneNameSchema,
} from '../../http/fields.js';
import { limits } from '../../limits.js';
import { labelNameSchema, labelSchema } from '../labels/schemas.js';
import { personSchema } from '../members/schemas.js';
import { questionSchema } from '../posts/schemas.js';

/** Bounds the rows that a summary reads. The app shows "99+" long before. */
export const MAX_UNREAD_COUNT = 1000;

export const projectSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    siteLabel: z.string().nullable(),
    timeZone: z.string(),
    currency: z.string().describe('The ISO 4217 code of every price'),
    workingDays: z.array(z.int()).describe('ISO weekdays, from 1 for Monday to 7 for Sunday'),
    daysOff: z.array(z.iso.date()),
    archived: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    syncToken: z.string().describe('Anything that was read with this syncToken is up to date'),
    role: roleSchema,
    unreadCount: z.int().describe(`Stops at ${MAX_UNREAD_COUNT}`),
    lastReadAt: timestampSchema,
    newestUnreadAt: timestampSchema
      .nullable()
      .describe('The createdAt of the newest unread post or comment'),
    openTaskCount: z.int(),
    overdueTaskCount: z.int(),
    clientTaskCounts: z
      .object({ openTaskCount: z.int(), overdueTaskCount: z.int() })
      .nullable()
      .describe('For a client, the counts of the tasks that are assigned to them'),
    cover: z
      .object({ id: idSchema, versionNumber: z.int() })
      .nullable()
      .describe('The chosen photo, or else the newest one that the caller can read'),
    isCoverChosen: z.boolean(),
    questions: z.array(questionSchema).describe('What needs a reply. Empty except for a Pro'),
    memberCount: z.int(),
    firstMembers: z.array(personSchema),
  })
  .meta({ id: 'ProjectSummary' });

export const projectSchema = projectSummarySchema
  .extend({
    rooms: z.array(labelSchema),
    categories: z.array(labelSchema),
    siteNotes: z.string().nullable().describe('Always null for a client'),
  })
  .meta({ id: 'Project' });

function createLabelNamesSchema(plural: string) {
  return z
    .array(labelNameSchema)
    .min(1, `Keep at least one of the ${plural}.`)
    .max(limits.labelCount, `A project can have up to ${limits.labelCount} ${plural}.`);
}

function sortUnique<Value>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}

const currencyCodes = new Set(Intl.supportedValuesOf('currency'));

const settingsSchema = z.object({
  name: createRequiredTextSchema('The project name', limits.projectNameLength),
  siteLabel: createTextSchema('The site label', limits.siteLabelLength).nullish(),
  timeZone: zoneNameSchema,
  currency: z
    .string()
    .refine(code => currencyCodes.has(code), 'Choose a currency from the list.')
    .optional(),
  workingDays: z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one working day.')
    .max(7)
    .overwrite(sortUnique)
    .optional(),
  daysOff: z
    .array(createDateSchema('day off'))
    .max(limits.dayOffCount, `A project can have up to ${limits.dayOffCount} days off.`)
    .overwrite(sortUnique)
    .optional(),
});

export const createProjectSchema = settingsSchema.extend({
  id: idSchema.optional(),
  rooms: createLabelNamesSchema('rooms').optional(),
  categories: createLabelNamesSchema('categories').optional(),
});

export const updateProjectSchema = settingsSchema
  .extend({
    archived: z.boolean(),
    coverMediaId: idSchema.nullable().describe('Null follows the newest photo'),
    siteNotes: createTextSchema('Site notes', limits.siteNotesLength).nullable(),
    base: z
      .object({ daysOff: z.array(z.string()) })
      .describe('With it, only the additions to and removals from daysOff apply'),
  })
  .partial();

export const threadReadSchema = z.object({
  threadId: idSchema.describe('A post or task'),
  readAt: timestampSchema.describe('The createdAt of its newest message that was shown'),
});

export const projectDefaultsSchema = z.object({
  rooms: z.array(z.string()),
  categories: z.array(z.string()),
});

export const timeZoneSchema = z
  .object({
    id: z.string().describe('The IANA identifier, such as America/Los_Angeles'),
    name: z.string().describe('The everyday name, such as Pacific Time'),
    keywords: z.array(z.string()).describe('Abbreviations, the country and the main cities'),
  })
  .meta({ id: 'TimeZone' });

export type ThreadReadInput = z.infer<typeof threadReadSchema>;
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type Project = z.infer<typeof projectSchema>;
export type CreateProjectInput = z.infer<typeof createProjectSchema>;
export type UpdateProjectInput = z.infer<typeof updateProjectSchema>;
