import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { getUser } from '../auth/users.js';
import { updateMediaRow } from '../media/rows.js';
import { listMembers } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';
import { loadWritableRow } from '../sync/access.js';
import { findRow } from '../sync/rows.js';
import { updateTaskRow } from './rows.js';
import { serializeTask, type OptionInput, type Task } from './schemas.js';
import type { SelectionOption, TaskRow } from './tables.js';

export function isApproved(task: TaskRow): boolean {
  return task.status === 'done' && task.options.length > 0;
}

/** Builds a task's options. An edited option gets a new id, which voids approvals queued for it. */
export function resolveOptions(
  inputs: OptionInput[],
  previousOptions: SelectionOption[],
): SelectionOption[] {
  const options: SelectionOption[] = [];
  for (const input of inputs) {
    const content = {
      name: input.name,
      detail: input.detail || null,
      mediaId: input.mediaId ?? null,
    };
    const previous = previousOptions.find(option => option.id === input.id);
    const isEdited =
      previous &&
      (previous.name !== content.name ||
        previous.detail !== content.detail ||
        previous.mediaId !== content.mediaId);
    const isRepeatedId = options.some(option => option.id === input.id);
    options.push({
      id: !input.id || isEdited || isRepeatedId ? randomUUID() : input.id,
      ...content,
    });
  }
  return options;
}

/** Throws 400 when the file of an option is not a photo. */
export function assertOptionFilesArePhotos(context: Context, { options }: TaskRow): void {
  for (const { mediaId } of options) {
    if (mediaId && findRow(context, 'media', mediaId)?.kind === 'document') {
      throw createValidationError(
        'options',
        `options contains mediaId "${mediaId}", whose kind is "document"`,
        'An option can only have a photo.',
      );
    }
  }
}

export function approveOption(
  context: Context,
  caller: Caller,
  taskId: string,
  optionId: string,
  decisionId: string = randomUUID(),
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    authorize(member, 'approveSelection', row);
    const option = row.options.find(candidate => candidate.id === optionId);
    if (!option) {
      throw createConflictError(
        'options_changed',
        `optionId "${optionId}" is not an option of task "${taskId}"`,
        'The options changed. Please choose again.',
      );
    }
    if (isApproved(row)) {
      throw createConflictError(
        'already_approved',
        `Task "${taskId}" is already approved`,
        'This selection was already approved.',
      );
    }
    if (row.decisions.some(({ id }) => id === decisionId)) {
      throw createConflictError(
        'duplicate_id',
        `id "${decisionId}" is already a decision of task "${taskId}"`,
        'This was already saved.',
      );
    }
    const decision = {
      ...option,
      id: decisionId,
      optionId,
      decidedBy: caller.userId,
      decidedByName: getUser(write, caller.userId).name,
      decidedAt: write.now,
    };
    const task = updateTaskRow(write, row, {
      decisions: [...row.decisions, decision],
      status: 'done',
      completedAt: write.now,
      completedBy: caller.userId,
    });
    const photo = option.mediaId && findRow(write, 'media', option.mediaId);
    if (photo && photo.isListed && photo.projectId === task.projectId)
      updateMediaRow(write, photo, { isLocked: true });
    const proIds = listMembers(write, task.projectId)
      .filter(({ role }) => role === 'pro')
      .map(pro => pro.userId);
    notifyUsers(write, [...proIds, task.createdBy], {
      kind: 'decision',
      refType: 'task',
      item: task,
    });
    return serializeTask(task, member.role);
  });
}
