import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Pin, Task, Visibility } from '../../../shared/api/types';
import type { TaskDates } from '../../../shared/calendar/workingDays';
import type { DraftAttachment } from '../../attachments';
import { appendTags, findTagError } from './tags';

export function findStartDateError({ startDate, dueDate }: TaskDates): string | undefined {
  const isAfterDueDate = startDate && dueDate && startDate > dueDate;
  return isAfterDueDate ? 'Choose a start date on or before the due date.' : undefined;
}

/** Minor units, null for an empty field, or the text while it is not a clear amount. */
export type PriceValue = number | string | null;

/** `PriceField` replaces it with the cause, which depends on the project's currency. */
const AMOUNT_ERROR = 'Check this amount.';

const optionSchema = z.object({
  optionId: z.string(),
  name: z.string().trim(),
  detail: z.string().trim(),
  photo: z.custom<DraftAttachment>().nullable(),
  /** A draft of an earlier release lacks it. */
  price: z.custom<PriceValue>().optional(),
});

/** Applies only to the options that saving keeps, so that no hidden field blocks the form. */
const savedOptionSchema = z.object({
  name: createTextSchema(limits.optionNameLength).min(1, 'Give this option a name.'),
  detail: createTextSchema(limits.optionDetailLength),
  price: z.number(AMOUNT_ERROR).nullish(),
});

const changeOrderSchema = z.object({
  price: z.number({
    error: ({ input }) => (input === null ? 'Enter a price, or 0 for no charge.' : AMOUNT_ERROR),
  }),
  addedDays: z
    .string()
    .regex(/^\d*$/, 'Enter a whole number of days.')
    .refine(
      text => !(Number(text) > limits.addedDayCount),
      `Enter up to ${limits.addedDayCount} days.`,
    ),
});

export type OptionValues = z.infer<typeof optionSchema>;

export function isOptionBlank({ name, detail, photo, price = null }: OptionValues): boolean {
  return name.trim() === '' && detail.trim() === '' && photo === null && price === null;
}

const fieldsSchema = z.object({
  title: createTextSchema(limits.taskTitleLength).min(1, 'Give the task a title.'),
  notes: createTextSchema(limits.taskNotesLength),
  type: z.custom<Task['type']>(),
  status: z.custom<Task['status']>(),
  assigneeId: z.string().nullable(),
  isAssignedToClients: z.boolean(),
  startDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  dueTime: z.string().nullable(),
  tags: z.array(z.string()),
  /** Text in the tag field that is not a chip yet. Saving adds it to `tags`. */
  tagText: z.string(),
  roomId: z.string().nullable(),
  pin: z.custom<Pin>().nullable(),
  /** Only a new task that is made from a post has it. */
  sourcePostId: z.string().optional(),
  attachments: z.array(z.custom<DraftAttachment>()),
  price: z.custom<PriceValue>(),
  addedDays: z.string().trim(),
  options: z.array(optionSchema),
  visibility: z.custom<Visibility>(),
});

export type TaskValues = z.infer<typeof fieldsSchema>;

/** Returns the options that saving keeps. */
export function listSavedOptions({ type, options }: TaskValues): OptionValues[] {
  return type === 'selection' ? options.filter(option => !isOptionBlank(option)) : [];
}

/** `savedValues` are those that the task had when the editor opened. */
export function createTaskSchema(savedValues: TaskValues) {
  const isApproved = savedValues.status === 'done' && savedValues.options.length > 0;
  return fieldsSchema.superRefine((values, context) => {
    const addIssue = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    const startDateError = findStartDateError(values);
    if (startDateError) addIssue(['startDate'], startDateError);
    const tagError = findTagError(appendTags(values.tags, values.tagText));
    if (tagError) addIssue(['tagText'], tagError);

    if (values.type === 'change_order') {
      for (const { path, message } of changeOrderSchema.safeParse(values).error?.issues ?? [])
        addIssue(path, message);
    }

    const savedOptions = listSavedOptions(values);
    for (const option of savedOptions) {
      for (const { path, message } of savedOptionSchema.safeParse(option).error?.issues ?? [])
        addIssue(['options', values.options.indexOf(option), ...path], message);
    }
    if (savedOptions.length > 0 && values.status === 'done' && !isApproved)
      addIssue(['status'], 'Approve an option to complete this selection.');
  });
}
