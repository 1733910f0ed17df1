import { z } from 'zod';
import {
  taskStatuses,
  taskTypes,
  type SelectionOption,
  type TaskRow,
} from '../../database/tables/tasks.js';
import {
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

const taskTypeSchema = z.enum(taskTypes).meta({ id: 'TaskType' });
export const taskStatusSchema = z.enum(taskStatuses).meta({ id: 'TaskStatus' });

const optionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    detail: z.string().nullable(),
    mediaId: idSchema.nullable(),
  })
  .meta({ id: 'SelectionOption' });

const decisionSchema = optionSchema
  .extend({
    optionId: idSchema,
    decidedBy: idSchema,
    decidedByName: z.string(),
    decidedAt: timestampSchema,
  })
  .meta({ id: 'Decision' });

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
    dueDate: z.iso.date().nullable(),
    dueTime: z.string().nullable(),
    dueAt: timestampSchema.nullable(),
    tags: z.array(z.string()),
    roomId: idSchema.nullable(),
    mediaIds: z.array(idSchema),
    options: z.array(optionSchema),
    decisions: z.array(decisionSchema),
    visibility: visibilitySchema,
    commentCount: z.int(),
    createdBy: idSchema,
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    completedBy: idSchema.nullable(),
    reminderSentAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Task' });

function removeRepeatedTags(tags: string[]): string[] {
  const foldedTags = tags.map(foldCase);
  return tags.filter((_tag, index) => foldedTags.indexOf(foldedTags[index]!) === index);
}

const optionInputSchema = z.object({
  id: idSchema.optional(),
  name: createRequiredTextSchema("An option's name", limits.optionNameLength),
  detail: createTextSchema("An option's detail", limits.optionDetailLength).nullish(),
  mediaId: idSchema.nullish(),
});

const taskFieldsSchema = z.object({
  title: createRequiredTextSchema('The title', limits.taskTitleLength),
  notes: createTextSchema('Notes', limits.taskNotesLength).nullable(),
  type: taskTypeSchema,
  status: taskStatusSchema,
  assigneeId: idSchema.nullable(),
  dueDate: z.iso
    .date('Choose a valid due date.')
    .refine(date => date >= '1970' && date < '3000', 'Choose a due date between 1970 and 2999.')
    .nullable(),
  dueTime: z.iso.time({ precision: -1, error: 'Choose a valid due time.' }).nullable(),
  tags: z
    .array(createRequiredTextSchema('A tag', limits.tagLength))
    .max(limits.tagCount, `A task can have up to ${limits.tagCount} tags.`)
    .overwrite(removeRepeatedTags),
  roomId: idSchema.nullable(),
  mediaIds: mediaIdsSchema,
  options: z
    .array(optionInputSchema)
    .max(limits.optionCount, `A selection can have up to ${limits.optionCount} options.`),
  visibility: visibilitySchema,
});

export const updateTaskSchema = taskFieldsSchema.partial().meta({ id: 'UpdateTask' });
export const createTaskSchema = taskFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), title: taskFieldsSchema.shape.title })
  .meta({ id: 'CreateTask' });
export const createDecisionSchema = z.object({ id: idSchema.optional(), optionId: idSchema });

export type Task = z.infer<typeof taskSchema>;
export type OptionInput = z.infer<typeof optionInputSchema>;
export type CreateTaskInput = z.infer<typeof createTaskSchema>;
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;

export function serializeTask(row: TaskRow, role: Role): Task {
  const omitHiddenPhoto = <Choice extends SelectionOption>(choice: Choice): Choice =>
    choice.mediaId && isMediaHidden(row, choice.mediaId, role)
      ? { ...choice, mediaId: null }
      : choice;
  return {
    id: row.id,
    projectId: row.projectId,
    number: row.number,
    title: row.title,
    notes: row.notes,
    type: row.type,
    status: row.status,
    assigneeId: row.assigneeId,
    dueDate: row.dueDate,
    dueTime: row.dueTime,
    dueAt: row.dueAt,
    tags: row.tags,
    roomId: row.roomId,
    mediaIds: getReadableMediaIds(row, role),
    options: row.options.map(omitHiddenPhoto),
    decisions: row.decisions.map(omitHiddenPhoto),
    visibility: row.visibility,
    commentCount: row.commentCount,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    completedAt: row.completedAt,
    completedBy: row.completedBy,
    reminderSentAt: row.reminderSentAt,
  };
}
