import { z } from 'zod';
import { countCodePoints, createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Task, Visibility } from '../../../shared/api/types';
import type { DraftAttachment } from '../../attachments';
import type { ProjectView } from '../../projects';
import { appendTags } from './tags';

const optionSchema = z.object({
  optionId: z.string(),
  name: z.string().trim(),
  detail: z.string().trim(),
  photo: z.custom<DraftAttachment>().nullable(),
});

/** Applies only to the options that saving keeps, so that no hidden field blocks the form. */
const savedOptionSchema = z.object({
  name: createTextSchema(limits.optionNameLength).min(1, 'Give this option a name.'),
  detail: createTextSchema(limits.optionDetailLength),
});

export type OptionValues = z.infer<typeof optionSchema>;

export function isOptionBlank({ name, detail, photo }: OptionValues): boolean {
  return name.trim() === '' && detail.trim() === '' && photo === null;
}

/** Returns the message for a tag list that exceeds a limit. */
export function findTagError(tags: string[]): string | undefined {
  if (tags.length > limits.tagCount) return `A task can have up to ${limits.tagCount} tags.`;
  if (tags.some(tag => countCodePoints(tag) > limits.tagLength))
    return `A tag can have up to ${limits.tagLength} characters.`;
  return undefined;
}

const fieldsSchema = z.object({
  title: createTextSchema(limits.taskTitleLength).min(1, 'Give the task a title.'),
  notes: createTextSchema(limits.taskNotesLength),
  type: z.custom<Task['type']>(),
  status: z.custom<Task['status']>(),
  assigneeId: z.string().nullable(),
  dueDate: z.string().nullable(),
  dueTime: z.string().nullable(),
  tags: z.array(z.string()),
  /** Text in the tag field that is not a chip yet. Saving adds it to `tags`. */
  tagText: z.string(),
  roomId: z.string().nullable(),
  attachments: z.array(z.custom<DraftAttachment>()),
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
    const tagError = findTagError(appendTags(values.tags, values.tagText));
    if (tagError) addIssue(['tagText'], tagError);

    const savedOptions = listSavedOptions(values);
    for (const option of savedOptions) {
      for (const { path, message } of savedOptionSchema.safeParse(option).error?.issues ?? [])
        addIssue(['options', values.options.indexOf(option), ...path], message);
    }
    if (savedOptions.length > 0 && values.status === 'done' && !isApproved)
      addIssue(['status'], 'Approve an option to complete this selection.');
  });
}

export const EMPTY_TASK_VALUES: TaskValues = {
  title: '',
  notes: '',
  type: 'task',
  status: 'open',
  assigneeId: null,
  dueDate: null,
  dueTime: null,
  tags: [],
  tagText: '',
  roomId: null,
  attachments: [],
  options: [],
  visibility: 'everyone',
};

export function createTaskValues(task: Task): TaskValues {
  return {
    title: task.title,
    notes: task.notes ?? '',
    type: task.type,
    status: task.status,
    assigneeId: task.assigneeId,
    dueDate: task.dueDate,
    dueTime: task.dueTime,
    tags: task.tags,
    tagText: '',
    roomId: task.roomId,
    attachments: task.mediaIds.map(mediaId => ({ mediaId })),
    options: task.options.map(({ id, name, detail, mediaId }) => ({
      optionId: id,
      name,
      detail: detail ?? '',
      photo: mediaId ? { mediaId } : null,
    })),
    visibility: task.visibility,
  };
}

/** Returns the values of the punch item after `values`. Keeping the audience never widens it. */
export function createNextPunchValues({ roomId, assigneeId, visibility }: TaskValues): TaskValues {
  return { ...EMPTY_TASK_VALUES, type: 'punch', roomId, assigneeId, visibility };
}

/** Whether the user typed or attached anything, so that a draft is worth keeping. */
export function hasContent(values: TaskValues): boolean {
  return (
    [values.title, values.notes, values.tagText].some(text => text.trim() !== '') ||
    values.tags.length > 0 ||
    values.attachments.length > 0 ||
    !values.options.every(isOptionBlank)
  );
}

/** Lists the members who can be assigned a task with `visibility`. */
export function listAssignableMembers(
  project: Pick<ProjectView, 'members'>,
  visibility: Visibility,
) {
  return project.members.filter(member => visibility === 'everyone' || member.role !== 'client');
}

/** Clears the assignee and room of a new task when the project no longer offers them. */
export function removeStaleReferences(values: TaskValues, project: ProjectView): TaskValues {
  const isAssigneeValid =
    project.can('assignTask') &&
    listAssignableMembers(project, values.visibility).some(
      member => member.userId === values.assigneeId,
    );
  return {
    ...values,
    assigneeId: isAssigneeValid ? values.assigneeId : null,
    roomId: project.rooms.some(room => room.id === values.roomId) ? values.roomId : null,
  };
}

/** Removes the files that the server holds, which are deleted together with their task. */
export function removeUploadedFiles(values: TaskValues): TaskValues {
  return {
    ...values,
    attachments: values.attachments.filter(attachment => attachment.file),
    options: values.options.map(option =>
      option.photo?.file ? option : { ...option, photo: null },
    ),
  };
}

/** Lists the attachments and the option photos. */
export function listFormFiles({
  attachments,
  options,
}: Pick<TaskValues, 'attachments' | 'options'>): DraftAttachment[] {
  return [...attachments, ...options.flatMap(option => option.photo ?? [])];
}
