import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { projects } from '../../database/tables/projects.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize, canRead } from '../../policy.js';
import { linkMedia } from '../attachments/linking.js';
import { hasEdits } from '../attachments/parents.js';
import { resolveLabelId } from '../labels/rows.js';
import { requireActiveMember, type Member } from '../members/access.js';
import { findAssigneeRole, listAssigneeIds, requireAssigneeId } from '../members/assignees.js';
import { notifyOfTask } from '../notifications/notify.js';
import { removeCompletedNotifications } from '../notifications/removal.js';
import { haveSameDates } from '../notifications/taskDates.js';
import { resolveSourcePost } from '../posts/linkedTasks.js';
import { resolvePin } from '../sheets/pins.js';
import { loadWritableRow } from '../sync/access.js';
import { insertRow } from '../sync/rows.js';
import { resolveAudienceLock } from '../writes/audience.js';
import { resolvePerformedAt } from '../writes/performedAt.js';
import { assertRevealedContentSeen } from '../writes/revealedContent.js';
import { queueAssignmentNotices } from './assignment.js';
import { authorizeTaskCreation, authorizeTaskUpdate } from './authorization.js';
import { rebaseTaskInput } from './base.js';
import { assertCurrencyUnchanged } from './currency.js';
import { recordReopening } from './decisions.js';
import { resolveFixState } from './fixes.js';
import { assertOptionFilesArePhotos, mergeHiddenPhotos, resolveOptions } from './options.js';
import { computeDueAt, updateTaskRow } from './rows.js';
import { assertValidTask, isDecisionType } from './rules.js';
import {
  serializeTask,
  type CreateTaskInput,
  type Task,
  type TaskFields,
  type UpdateTaskInput,
} from './schemas.js';
import { isApproved } from './selections.js';

function allocateTaskNumber({ database }: Write, projectId: string): number {
  return database
    .update(projects)
    .set({ lastTaskNumber: sql`${projects.lastTaskNumber} + 1` })
    .where(eq(projects.id, projectId))
    .returning()
    .get().lastTaskNumber;
}

function getCompletion(write: Write, status: TaskRow['status'], performedAt: string) {
  return status === 'done'
    ? { completedAt: performedAt, completedBy: write.actorId }
    : { completedAt: null, completedBy: null };
}

/** Validates a saved task, links its files and sends its notifications. */
function completeTaskWrite(
  write: Write,
  member: Member,
  task: TaskRow,
  previous?: TaskRow,
): TaskRow {
  assertValidTask(task, previous);
  if (task.status === 'done' && previous?.status !== 'done') {
    const recipientIds = [task.createdBy, task.assignedBy];
    notifyOfTask(write, recipientIds, { kind: 'completed', task });
  }
  if (task.status !== 'done' && previous?.status === 'done') {
    removeCompletedNotifications(write, task.id);
  }
  const previousAssigneeIds = previous ? listAssigneeIds(write, previous) : [];
  const newAssigneeIds = listAssigneeIds(write, task).filter(
    id => !previousAssigneeIds.includes(id),
  );
  notifyOfTask(write, newAssigneeIds, { kind: 'assigned', task });
  queueAssignmentNotices(write, task, previous);
  const linkedTask = linkMedia(write, member, 'task', task, previous);
  assertOptionFilesArePhotos(write, linkedTask);
  return linkedTask;
}

/** Authorizes and creates one task inside `write`. */
export function insertTask(write: Write, member: Member, input: CreateTaskInput): TaskRow {
  const { projectId } = member;
  const { status = 'open', visibility = 'everyone', dueDate = null, dueTime = null } = input;
  authorizeTaskCreation(member, input);
  assertCurrencyUnchanged(write, projectId, input.currency);
  const assigneeId =
    input.assigneeId && requireAssigneeId(write, { projectId, visibility }, input.assigneeId);
  const isChangeOrder = input.type === 'change_order';
  const { isAssignedToClients = isChangeOrder && !assigneeId } = input;
  const roomId = resolveLabelId(write, projectId, 'room', input.roomId);
  const performedAt = resolvePerformedAt(write, input.performedAt);
  const task = insertRow(write, 'tasks', {
    ...input,
    ...getCompletion(write, status, performedAt),
    ...resolveFixState(member, input),
    ...resolveSourcePost(write, member, input.sourcePostId),
    id: input.id ?? randomUUID(),
    projectId,
    number: allocateTaskNumber(write, projectId),
    type: input.type ?? (input.options?.length ? 'selection' : 'task'),
    notes: input.notes || null,
    roomId,
    status,
    dueAt: computeDueAt({ dueDate, dueTime }, member.timeZone),
    reminderCheckAt: dueDate || input.startDate ? write.now : null,
    tags: input.tags ?? [],
    pin: resolvePin(write, member, input.pin),
    mediaIds: input.mediaIds ?? [],
    teamMediaIds: [],
    options: resolveOptions(input.options ?? [], []),
    decisions: [],
    assigneeId,
    isAssignedToClients,
    assignedBy: assigneeId && member.userId,
    priceCents: input.priceCents ?? (isChangeOrder ? 0 : null),
    createdBy: member.userId,
    performedAt,
    visibility,
    isListed: true,
  });
  return completeTaskWrite(write, member, task);
}

export function createTask(
  context: Context,
  caller: Caller,
  projectId: string,
  input: CreateTaskInput,
): Task {
  return runWrite(context, caller, write => {
    const member = requireActiveMember(write, projectId, caller.userId);
    return serializeTask(insertTask(write, member, input), member.role);
  });
}

/**
 * Returns the assignee after an update. A new assignee who cannot read the changed task is refused
 * with 400, and the current one is unassigned.
 */
function resolveAssigneeId(write: Write, row: TaskRow, input: TaskFields): string | null {
  const { assigneeId = row.assigneeId, visibility = row.visibility, status = row.status } = input;
  if (!assigneeId || (input.isAssignedToClients && !input.assigneeId)) return null;
  if (assigneeId !== row.assigneeId)
    return requireAssigneeId(write, { ...row, visibility }, assigneeId);
  const role = findAssigneeRole(write, row.projectId, assigneeId);
  // A done task keeps the name of an assignee who has left.
  if (!role) return status === 'done' ? assigneeId : null;
  return canRead(role, visibility) ? assigneeId : null;
}

/** Naming one assignee, or a type that takes no decision, ends an assignment to all clients. */
function resolveClientAssignment(row: TaskRow, fields: TaskFields): boolean {
  const isKept = !fields.assigneeId && isDecisionType(fields.type ?? row.type);
  return fields.isAssignedToClients ?? (row.isAssignedToClients && isKept);
}

function listTexts({ title, notes, tags, options }: TaskRow): (string | null)[] {
  return [title, notes, ...tags, ...options.flatMap(({ name, detail }) => [name, detail])];
}

/** Authorizes and applies one edit of `row` inside `write`. `reason` goes into its history. */
export function applyTaskUpdate(
  write: Write,
  member: Member,
  row: TaskRow,
  input: UpdateTaskInput,
  reason?: string | null,
): TaskRow {
  authorizeTaskUpdate(member, row, input);
  assertCurrencyUnchanged(write, row.projectId, input.currency);
  const roomId = resolveLabelId(write, row.projectId, 'room', input.roomId);
  const fields = rebaseTaskInput(row, { ...input, roomId }, member.role);
  const { status = row.status, dueDate = row.dueDate, dueTime = dueDate && row.dueTime } = fields;
  const isReopened = isApproved(row) && status === 'open';
  if (isReopened) authorize(member, 'reopenSelection');

  assertRevealedContentSeen(write, row, listTexts(row), input);

  const performedAt = resolvePerformedAt(write, input.performedAt);
  const content = {
    title: fields.title,
    notes: fields.notes === '' ? null : fields.notes,
    tags: fields.tags,
    mediaIds: fields.mediaIds,
    options:
      fields.options &&
      resolveOptions(mergeHiddenPhotos(row, fields.options, member.role), row.options),
  };
  const task = updateTaskRow(
    write,
    row,
    {
      ...fields,
      ...content,
      ...(status !== row.status && getCompletion(write, status, performedAt)),
      ...resolveFixState(member, fields, row),
      assigneeId: resolveAssigneeId(write, row, fields),
      isAssignedToClients: resolveClientAssignment(row, fields),
      pin: resolvePin(write, member, fields.pin, row.pin),
      dueTime,
      dueAt: computeDueAt({ dueDate, dueTime }, member.timeZone),
      isAudienceLocked: resolveAudienceLock(member, row, {
        visibility: fields.visibility,
        hasForeignContent: member.userId !== row.createdBy && hasEdits(row, content),
      }),
    },
    { base: input.base, performedAt, reason },
  );
  const currentTask = isReopened ? recordReopening(write, member, task, performedAt) : task;
  const savedTask = completeTaskWrite(write, member, currentTask, row);
  if (task.status !== 'done' && !haveSameDates(task, row)) {
    const recipientIds = [...listAssigneeIds(write, task), task.assignedBy ?? task.createdBy];
    notifyOfTask(write, recipientIds, { kind: 'rescheduled', task, previous: row, note: reason });
  }
  return savedTask;
}

export function updateTask(
  context: Context,
  caller: Caller,
  taskId: string,
  input: UpdateTaskInput,
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    return serializeTask(applyTaskUpdate(write, member, row, input), member.role);
  });
}

/** Authorizes and deletes `row` inside `write`. */
export function applyTaskDeletion(write: Write, member: Member, row: TaskRow): void {
  authorize(member, 'manageItem', { ownerId: row.createdBy });
  if (row.decisions.length > 0) {
    throw createConflictError(
      'has_decisions',
      `Task "${row.id}" has decisions and cannot be deleted`,
      "This has a decision, so it is a permanent record and can't be deleted.",
    );
  }
  updateTaskRow(write, row, { isListed: false, deletedAt: write.now });
}

export function deleteTask(context: Context, caller: Caller, taskId: string): void {
  runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    applyTaskDeletion(write, member, row);
  });
}
