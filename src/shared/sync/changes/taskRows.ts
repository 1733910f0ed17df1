import type { Schemas } from '../../api/types';
import type { TaskRow } from '../collections';
import { hasUnseenCompletion, haveOptionsChanged, mergeList } from './base';
import type { ApplyContext } from './handler';

/** The phone gives every option its id, so that an approval can be queued behind the task. */
export type TaskFields = Omit<Schemas['UpdateTask'], 'options' | 'base' | 'performedAt'> & {
  options?: Schemas['SelectionOption'][];
};

export type TaskEdit = TaskFields & Pick<Schemas['UpdateTask'], 'base'>;

type TaskDates = Schemas['TaskDates'];

export function getTaskDates({ startDate, dueDate, dueTime }: TaskDates): TaskDates {
  return { startDate, dueDate, dueTime };
}

export function haveSameDates(first: TaskDates, second: TaskDates): boolean {
  return (['startDate', 'dueDate', 'dueTime'] as const).every(key => first[key] === second[key]);
}

/** Only the server knows that a Pro's own fix needs no check. See `isAwaitingCheck`. */
function resolveFixState(previous: TaskRow, task: TaskRow) {
  if (task.type !== 'punch' || task.status !== 'done')
    return { fixCommentId: null, isToCheck: false };
  if (previous.status === 'done') return { fixCommentId: previous.fixCommentId };
  return { fixNumber: previous.fixNumber + 1, isToCheck: true };
}

function applyFields(
  task: TaskRow,
  fields: TaskFields,
  { userId, createdAt }: ApplyContext,
): TaskRow {
  const row = { ...task, ...fields };
  if (fields.isAssignedToClients) row.assigneeId = null;
  if (row.assigneeId) row.isAssignedToClients = false;
  if (row.dueDate === null) row.dueTime = null;
  // Only the server computes the due instant.
  if (row.dueDate !== task.dueDate || row.dueTime !== task.dueTime) row.dueAt = null;
  if (row.dueDate !== task.dueDate) row.reminderSentAt = null;
  if (row.assigneeId !== task.assigneeId) {
    row.confirmation = null;
    row.movedFrom = null;
  } else if (row.assigneeId && !haveSameDates(row, task)) {
    row.confirmation = null;
    row.movedFrom = task.startDate || task.dueDate ? getTaskDates(task) : null;
  }
  if (row.status !== task.status) {
    row.completedAt = row.status === 'done' ? createdAt : null;
    row.completedBy = row.status === 'done' ? userId : null;
  }
  // A restored task brings the state of its fix along.
  return 'isToCheck' in fields ? row : { ...row, ...resolveFixState(task, row) };
}

export function createEmptyTask({ rowId, projectId, userId, createdAt }: ApplyContext): TaskRow {
  return {
    id: rowId,
    projectId,
    number: 0,
    title: '',
    notes: null,
    type: 'task',
    status: 'open',
    assigneeId: null,
    isAssignedToClients: false,
    startDate: null,
    dueDate: null,
    dueTime: null,
    dueAt: null,
    tags: [],
    roomId: null,
    pin: null,
    sourcePostId: null,
    mediaIds: [],
    priceCents: null,
    addedDayCount: 0,
    options: [],
    decisions: [],
    reopenings: [],
    visibility: 'everyone',
    isAudienceLocked: false,
    commentCount: 0,
    createdBy: userId,
    performedAt: createdAt,
    createdAt,
    completedAt: null,
    completedBy: null,
    confirmation: null,
    movedFrom: null,
    fixNumber: 0,
    fixCommentId: null,
    isToCheck: false,
    review: null,
    reminderSentAt: null,
  };
}

function resolveStatus(task: TaskRow, { status = task.status, options, base }: TaskEdit) {
  const isApprovalRequired =
    status === 'done' && (task.type === 'change_order' || (options ?? task.options).length > 0);
  return isApprovalRequired || hasUnseenCompletion(task, base) ? task.status : status;
}

/** A move in a batch does not apply to a task that was completed after `base`. */
function isMoveObsolete(task: TaskRow, { status, base }: TaskEdit): boolean {
  return !status && task.status === 'done' && (base?.status ?? 'done') !== 'done';
}

/** Returns `task` as the server will have it after `edit`. */
export function applyTaskEdit(task: TaskRow, edit: TaskEdit, context: ApplyContext): TaskRow {
  if (isMoveObsolete(task, edit)) return task;
  const { base, currency: _currency, options = task.options, ...fields } = edit;
  const rebasedFields = {
    ...fields,
    status: resolveStatus(task, edit),
    tags: mergeList(task.tags, fields.tags, base?.tags),
    mediaIds: mergeList(task.mediaIds, fields.mediaIds, base?.mediaIds),
    options: haveOptionsChanged(task, base) ? task.options : options,
  };
  return applyFields(task, rebasedFields, context);
}

/** Returns the chosen option, or the one that a change order amounts to. */
function findChoice(task: TaskRow, { optionId, base }: Schemas['CreateDecision']) {
  if (task.type !== 'change_order') return task.options.find(option => option.id === optionId);
  const { title, priceCents } = { ...task, ...base };
  return { name: title, detail: null, mediaId: null, priceCents };
}

/** Returns `task` with the decision. Only the server records its names and document versions. */
export function applyDecision(
  task: TaskRow,
  body: Schemas['CreateDecision'],
  context: ApplyContext,
): TaskRow {
  const { optionId = null, id = optionId ?? task.id, answer = 'approved', base } = body;
  const choice = findChoice(task, body);
  if (!choice || task.status === 'done') return task;
  // A pull can deliver the decision while its operation is still in the outbox.
  if (task.decisions.some(decision => decision.id === id)) return task;
  const { title, notes, roomId, mediaIds, addedDayCount } = { ...task, ...base };
  const decision: Schemas['Decision'] = {
    ...choice,
    id,
    optionId,
    answer,
    addedDayCount,
    signedName: body.signedName ?? null,
    note: body.note ?? null,
    isInPerson: false,
    title,
    notes,
    roomId,
    roomName: null,
    mediaIds,
    documents: [],
    decidedBy: context.userId,
    decidedByName: '',
    decidedAt: context.createdAt,
    receivedAt: context.createdAt,
  };
  return {
    ...applyFields(task, { status: 'done' }, context),
    decisions: [...task.decisions, decision],
  };
}

/** Returns `task` with the review, unless the fix that it judges is no longer the current one. */
export function applyReview(
  task: TaskRow,
  { result, note, base: { fixNumber } = task }: Schemas['CreateReview'],
  context: ApplyContext,
): TaskRow {
  if (task.status !== 'done' || task.fixNumber !== fixNumber) return task;
  const { userId: reviewedBy, createdAt: reviewedAt } = context;
  return {
    ...applyFields(task, { status: result === 'accepted' ? 'done' : 'open' }, context),
    isToCheck: false,
    review: { result, fixNumber, note: note || null, reviewedBy, reviewedAt },
  };
}
