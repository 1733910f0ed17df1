import { z } from 'zod';
import {
  confirmationAnswers,
  decisionAnswers,
  reviewResults,
  taskStatuses,
  taskTypes,
  type Confirmation,
  type Decision,
  type Review,
  type SelectionOption,
  type TaskRow,
} from '../../database/tables/tasks.js';
import {
  createDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../../http/fields.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import { foldCase } from '../../text.js';
import { getReadableMediaIds, isMediaHidden } from '../attachments/parents.js';
import { mediaIdsSchema } from '../attachments/schemas.js';
import { getTaskDates, taskDatesSchema } from '../notifications/taskDates.js';
import { pinSchema, serializePin } from '../sheets/schemas.js';
import { performedAtSchema } from '../writes/performedAt.js';
import { revealedContentSchema } from '../writes/revealedContent.js';

const taskTypeSchema = z.enum(taskTypes).meta({ id: 'TaskType' });
export const taskStatusSchema = z.enum(taskStatuses).meta({ id: 'TaskStatus' });

const optionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    detail: z.string().nullable(),
    mediaId: idSchema.nullable(),
    priceCents: z.int().nullable().describe("In minor units of the project's currency"),
  })
  .meta({ id: 'SelectionOption' });

const keptDocumentSchema = z.object({
  mediaId: idSchema,
  versionNumber: z.int(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
});

const decisionSchema = optionSchema
  .extend({
    optionId: idSchema.nullable().describe('Null for a change order'),
    answer: z.enum(decisionAnswers),
    addedDayCount: z.int(),
    signedName: z.string().nullable(),
    note: z.string().nullable(),
    isInPerson: z.boolean().describe("Whether a Pro recorded a client's answer to a change order"),
    title: z.string(),
    notes: z.string().nullable(),
    roomId: idSchema.nullable(),
    roomName: z.string().nullable(),
    mediaIds: z.array(idSchema),
    documents: z.array(keptDocumentSchema).describe('The approved version of each document'),
    decidedBy: idSchema,
    decidedByName: z.string(),
    decidedAt: timestampSchema,
    receivedAt: timestampSchema,
  })
  .meta({ id: 'Decision' });

const reopeningSchema = z
  .object({
    decisionId: idSchema,
    reopenedBy: idSchema,
    reopenedByName: z.string(),
    reopenedAt: timestampSchema,
  })
  .meta({ id: 'Reopening' });

const confirmationSchema = z
  .object({
    answer: z.enum(confirmationAnswers),
    note: z.string().nullable().describe("A client receives only a client's note"),
    answeredBy: idSchema,
    answeredAt: timestampSchema,
  })
  .meta({ id: 'Confirmation' });

const reviewSchema = z
  .object({
    result: z.enum(reviewResults),
    fixNumber: z.int(),
    note: z.string().nullable().describe('A client receives it only as the assignee'),
    reviewedBy: idSchema,
    reviewedAt: timestampSchema,
  })
  .meta({ id: 'Review' });

export const taskSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    number: z.int(),
    title: z.string(),
    notes: z.string().nullable(),
    type: taskTypeSchema,
    status: taskStatusSchema,
    assigneeId: idSchema.nullable(),
    isAssignedToClients: z.boolean(),
    startDate: z.iso.date().nullable(),
    dueDate: z.iso.date().nullable(),
    dueTime: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    tags: z.array(z.string()),
    roomId: idSchema.nullable(),
    pin: pinSchema.nullable(),
    sourcePostId: idSchema.nullable().describe('The post that the task was made from'),
    mediaIds: z.array(idSchema),
    priceCents: z.int().nullable().describe("A change order's price, negative for a credit"),
    addedDayCount: z.int().describe('The working days that a change order adds'),
    options: z.array(optionSchema),
    decisions: z.array(decisionSchema),
    reopenings: z.array(reopeningSchema),
    visibility: visibilitySchema,
    isAudienceLocked: z.boolean().describe('Whether only a Pro can show it to everyone'),
    commentCount: z.int(),
    createdBy: idSchema,
    performedAt: timestampSchema,
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    completedBy: idSchema.nullable(),
    confirmation: confirmationSchema.nullable().describe("The assignee's answer to the dates"),
    movedFrom: taskDatesSchema.nullable().describe('The dates before an unanswered move'),
    fixNumber: z.int().describe('Counts the completions of a punch item'),
    fixCommentId: idSchema
      .nullable()
      .describe("The comment with the current fix's photos and note"),
    isToCheck: z.boolean().describe('Whether a done punch item waits for a review'),
    review: reviewSchema.nullable().describe('The latest review, which can be of an earlier fix'),
    reminderSentAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Task' });

export const TAG_LIMIT_MESSAGE = `A task can have up to ${limits.tagCount} tags.`;

export function removeRepeatedTags(tags: string[]): string[] {
  const foldedTags = tags.map(foldCase);
  return tags.filter((_tag, index) => foldedTags.indexOf(foldedTags[index]!) === index);
}

const PRICE_LIMIT_MESSAGE = 'That amount is too large.';

const priceSchema = z
  .int('Enter a valid amount.')
  .min(-limits.priceCents, PRICE_LIMIT_MESSAGE)
  .max(limits.priceCents, PRICE_LIMIT_MESSAGE);

const optionInputSchema = z.object({
  id: idSchema.optional(),
  name: createRequiredTextSchema("An option's name", limits.optionNameLength),
  detail: createTextSchema("An option's detail", limits.optionDetailLength).nullish(),
  mediaId: idSchema.nullish(),
  priceCents: priceSchema.nullish().describe('If omitted, an existing option keeps its price'),
});

const taskFieldsSchema = z.object({
  title: createRequiredTextSchema('The title', limits.taskTitleLength),
  notes: createTextSchema('Notes', limits.taskNotesLength).nullable(),
  type: taskTypeSchema,
  status: taskStatusSchema,
  assigneeId: idSchema.nullable(),
  isAssignedToClients: z.boolean().describe('For a selection or change order; clears assigneeId'),
  fixCommentId: idSchema
    .nullable()
    .describe('Stored only by the write that completes a punch item'),
  startDate: createDateSchema('start date').nullable(),
  dueDate: createDateSchema('due date').nullable(),
  dueTime: z.iso.time({ precision: -1, error: 'Choose a valid due time.' }).nullable(),
  tags: z
    .array(createRequiredTextSchema('A tag', limits.tagLength))
    .max(limits.tagCount, TAG_LIMIT_MESSAGE)
    .overwrite(removeRepeatedTags),
  roomId: idSchema.nullable(),
  pin: pinSchema.nullable(),
  mediaIds: mediaIdsSchema,
  priceCents: priceSchema.nullable(),
  currency: z
    .string()
    .describe("The currency of this write's prices. It is compared, never stored"),
  addedDayCount: z
    .int('Enter a whole number of days.')
    .min(0, 'Enter 0 or more days.')
    .max(limits.addedDayCount, `A change order can add up to ${limits.addedDayCount} days.`),
  options: z
    .array(optionInputSchema)
    .max(limits.optionCount, `A selection can have up to ${limits.optionCount} options.`),
  visibility: visibilitySchema,
});

/** The values that were on the author's screen. They are compared and never stored. */
const taskBaseSchema = taskSchema
  .pick({
    title: true,
    notes: true,
    status: true,
    completedBy: true,
    tags: true,
    roomId: true,
    mediaIds: true,
    priceCents: true,
    addedDayCount: true,
    visibility: true,
  })
  .extend({
    options: z.array(z.object({ id: idSchema })),
    decisionId: idSchema.nullable().describe('The latest decision'),
    revealed: revealedContentSchema,
    versionNumbers: z.record(z.string(), z.int()).describe('The version of each attached file'),
  })
  .partial()
  .meta({ id: 'TaskBase' });

const writeContextFields = { base: taskBaseSchema.optional(), performedAt: performedAtSchema };

export const updateTaskSchema = taskFieldsSchema
  .partial()
  .extend(writeContextFields)
  .meta({ id: 'UpdateTask' });
export const createTaskSchema = taskFieldsSchema
  .partial()
  .extend({
    id: idSchema.optional(),
    title: taskFieldsSchema.shape.title,
    sourcePostId: idSchema.optional(),
    performedAt: performedAtSchema,
  })
  .meta({ id: 'CreateTask' });
const decisionInputSchema = z.object({ id: idSchema.optional(), ...writeContextFields });
export const createDecisionSchema = decisionInputSchema
  .extend({
    optionId: idSchema.optional().describe('Required for a selection'),
    answer: z.enum(decisionAnswers).optional().describe('Required for a change order'),
    signedName: createTextSchema('Your name', limits.userNameLength)
      .nullish()
      .describe("Required for a client's approval of a change order"),
    note: createTextSchema('The note', limits.answerNoteLength).nullish(),
  })
  .meta({ id: 'CreateDecision' });

export type Task = z.infer<typeof taskSchema>;
export type TaskBase = z.infer<typeof taskBaseSchema>;
export type TaskFields = Partial<z.infer<typeof taskFieldsSchema>>;
export type DecisionInput = z.infer<typeof decisionInputSchema>;
export type CreateDecisionInput = z.infer<typeof createDecisionSchema>;
export type OptionInput = z.infer<typeof optionInputSchema>;
export type CreateTaskInput = z.infer<typeof createTaskSchema>;
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;

function omitTeamOnlyNote<Entry extends Confirmation | Review>(
  { isNoteTeamOnly, ...fields }: Entry,
  role: Role,
) {
  return isNoteTeamOnly && role === 'client' ? { ...fields, note: null } : fields;
}

/** A client does not receive the dates that a task had while it was team-only. */
function serializeMovedFrom({ movedFrom }: TaskRow, role: Role) {
  return !movedFrom || (movedFrom.isTeamOnly && role === 'client') ? null : getTaskDates(movedFrom);
}

export function serializeTask(row: TaskRow, role: Role): Task {
  const omitHiddenPhoto = <Choice extends SelectionOption>(choice: Choice): Choice =>
    choice.mediaId && isMediaHidden(row, choice.mediaId, role)
      ? { ...choice, mediaId: null }
      : choice;
  const omitHiddenFiles = (decision: Decision): Decision => ({
    ...omitHiddenPhoto(decision),
    mediaIds: getReadableMediaIds({ ...row, mediaIds: decision.mediaIds }, role),
    documents: decision.documents.filter(({ mediaId }) => !isMediaHidden(row, mediaId, role)),
  });
  return {
    id: row.id,
    projectId: row.projectId,
    number: row.number,
    title: row.title,
    notes: row.notes,
    type: row.type,
    status: row.status,
    assigneeId: row.assigneeId,
    isAssignedToClients: row.isAssignedToClients,
    startDate: row.startDate,
    dueDate: row.dueDate,
    dueTime: row.dueTime,
    dueAt: row.dueAt,
    tags: row.tags,
    roomId: row.roomId,
    pin: serializePin(row.pin, role),
    sourcePostId: row.isSourceTeamOnly && role === 'client' ? null : row.sourcePostId,
    mediaIds: getReadableMediaIds(row, role),
    priceCents: row.priceCents,
    addedDayCount: row.addedDayCount,
    options: row.options.map(omitHiddenPhoto),
    decisions: row.decisions.map(omitHiddenFiles),
    reopenings: row.reopenings,
    visibility: row.visibility,
    isAudienceLocked: row.isAudienceLocked,
    commentCount: row.commentCount,
    createdBy: row.createdBy,
    performedAt: row.performedAt,
    createdAt: row.createdAt,
    completedAt: row.completedAt,
    completedBy: row.completedBy,
    confirmation: row.confirmation && omitTeamOnlyNote(row.confirmation, role),
    movedFrom: serializeMovedFrom(row, role),
    fixNumber: row.fixNumber,
    fixCommentId: row.fixCommentId,
    isToCheck: row.isToCheck,
    review: row.review && omitTeamOnlyNote(row.review, role),
    reminderSentAt: row.reminderSentAt,
  };
}
