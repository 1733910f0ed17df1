import { z } from 'zod';
import { notificationKinds } from '../../database/tables/notifications.js';
import { idSchema, timestampSchema, zoneNameSchema } from '../../http/fields.js';
import { taskDatesSchema } from './taskDates.js';

const MAX_PAGE_SIZE = 500;

const notificationKindSchema = z.enum(notificationKinds).meta({ id: 'NotificationKind' });

const segmentsSchema = z.array(z.object({ text: z.string(), isEmphasized: z.boolean() }));

const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: notificationKindSchema,
    projectId: idSchema,
    projectName: z.string(),
    refType: z.enum(['post', 'task', 'media', 'project']),
    refId: idSchema,
    commentId: idSchema.optional().describe('The comment that caused the notification'),
    text: z.string().describe('The wording of the Inbox, the system notification and the e-mail'),
    segments: segmentsSchema.describe('`text` split into plain and emphasized parts'),
    datedWording: z
      .object({ startsAt: timestampSchema, text: z.string(), segments: segmentsSchema })
      .optional()
      .describe('Replaces a stored "today" or "tomorrow" once the day has ended'),
    tasks: z
      .array(
        z.object({
          id: idSchema,
          title: z.string(),
          dates: taskDatesSchema,
          oldDates: taskDatesSchema.nullable(),
        }),
      )
      .optional()
      .describe('The tasks that one action assigned, moved or completed'),
    read: z.boolean(),
    shouldAlert: z
      .boolean()
      .describe('False when it is read, its kind is turned off, or it no longer applies'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe('The nextCursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    unreadCount: z.number().int(),
    isQuiet: z.boolean().describe("Whether the caller's quiet hours apply now"),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'NotificationPage' });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const markReadSchema = z
  .object({
    ids: z.array(idSchema).max(5000).optional(),
    createdUntil: timestampSchema
      .optional()
      .describe('Also marks every notification created at or before this time'),
  })
  .refine(({ ids, createdUntil }) => ids !== undefined || createdUntil !== undefined, {
    error: 'Choose the notifications to mark as read.',
    path: ['ids'],
  });
export type MarkReadInput = z.infer<typeof markReadSchema>;

export const preferencesSchema = z
  .record(z.enum(notificationKinds), z.boolean())
  .meta({ id: 'NotificationPreferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const updatePreferencesSchema = z.partialRecord(z.enum(notificationKinds), z.boolean());

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Choose a valid time.' });

const quietHoursSchema = z
  .object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema, timeZone: zoneNameSchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    error: 'Choose an end that differs from the start.',
    path: ['endTime'],
  })
  .meta({ id: 'QuietHours' });
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const quietHoursSettingSchema = z.object({ quietHours: quietHoursSchema.nullable() });

export const deviceSchema = z.object({
  token: z.string().min(16).max(200).describe('A random identifier of the installation'),
});
