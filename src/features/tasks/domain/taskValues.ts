import { v4 as generateUuid } from 'uuid';
import type { Task } from '../../../shared/api/types';
import type { DraftAttachment } from '../../attachments';
import { listReaders, type ProjectView } from '../../projects';
import { isOptionBlank, type TaskValues } from './taskForm';

export const EMPTY_TASK_VALUES: TaskValues = {
  title: '',
  notes: '',
  type: 'task',
  status: 'open',
  assigneeId: null,
  isAssignedToClients: false,
  startDate: null,
  dueDate: null,
  dueTime: null,
  tags: [],
  tagText: '',
  roomId: null,
  pin: null,
  attachments: [],
  price: null,
  addedDays: '',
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
    isAssignedToClients: task.isAssignedToClients,
    startDate: task.startDate,
    dueDate: task.dueDate,
    dueTime: task.dueTime,
    tags: task.tags,
    tagText: '',
    roomId: task.roomId,
    pin: task.pin,
    attachments: task.mediaIds.map(mediaId => ({ mediaId })),
    price: task.priceCents,
    addedDays: task.addedDayCount > 0 ? String(task.addedDayCount) : '',
    options: task.options.map(({ id, name, detail, mediaId, priceCents }) => ({
      optionId: id,
      name,
      detail: detail ?? '',
      photo: mediaId ? { mediaId } : null,
      price: priceCents,
    })),
    visibility: task.visibility,
  };
}

/** Returns the values of a new, open task with the content of `task`. */
export function createDuplicateValues(task: Task): TaskValues {
  const values = createTaskValues(task);
  const options = values.options.map(option => ({ ...option, optionId: generateUuid() }));
  return { ...values, status: 'open', options };
}

/** Returns the values of the task after `values`. Keeping the audience never widens it. */
export function createNextValues(values: TaskValues): TaskValues {
  const { type, dueDate, roomId, assigneeId, isAssignedToClients, visibility } = values;
  return {
    ...EMPTY_TASK_VALUES,
    type,
    dueDate,
    roomId,
    assigneeId,
    isAssignedToClients,
    visibility,
  };
}

/** Whether the user typed or attached anything, so that a draft is worth keeping. */
export function hasContent(values: TaskValues): boolean {
  return (
    [values.title, values.notes, values.tagText].some(text => text.trim() !== '') ||
    values.price !== null ||
    values.tags.length > 0 ||
    values.attachments.length > 0 ||
    !values.options.every(isOptionBlank)
  );
}

/** Resets the fields of a new task that the project or the user's role no longer allows. */
export function removeStaleReferences(values: TaskValues, project: ProjectView): TaskValues {
  const isClient = project.role === 'client';
  const visibility = isClient ? 'everyone' : values.visibility;
  const isAssigneeValid = project.can('assignTask')
    ? listReaders(project.assignees, visibility).some(person => person.userId === values.assigneeId)
    : project.can('assignSelf', { ownerId: values.assigneeId ?? undefined });
  const assigneeId = isAssigneeValid ? values.assigneeId : null;
  const isForClients = values.type === 'change_order' || values.isAssignedToClients;
  return {
    // A draft lacks the fields that were added after it was stored.
    ...EMPTY_TASK_VALUES,
    ...values,
    visibility,
    status: isClient ? 'open' : values.status,
    assigneeId,
    isAssignedToClients: Boolean(isForClients) && !assigneeId && !isClient,
    options: isClient ? values.options.map(option => ({ ...option, price: null })) : values.options,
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
