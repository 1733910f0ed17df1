import type { Task } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { createStatusBase } from '../../../shared/sync/changes/base';
import type { TaskBatch } from '../../../shared/sync/changes/taskBatches';
import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { createStatusEdits, getTaskPermissions, isApprovalRequired } from './status';

/** One action of the user on several tasks. */
export interface BatchAction {
  /** The tasks that the action changes. */
  taskCount: number;
  batch: TaskBatch;
  undoBatch: TaskBatch;
  /** The text of the toast. */
  message: string;
}

/** Joins the sentences that apply, such as "Deleted 3 tasks. 1 task can't be deleted." */
function formatMessage(
  changedCount: number,
  result: string,
  skippedCount: number,
  cause: string,
): string {
  if (skippedCount === 0) return result;
  const skipped = `${formatCount(skippedCount, 'task')} ${cause}.`;
  return changedCount > 0 ? `${result}. ${skipped}` : skipped;
}

function listUnfinished(tasks: TaskRow[]): TaskRow[] {
  return tasks.filter(task => task.status !== 'done');
}

/** A done task keeps the name of the person who had it, and a change order stays with its clients. */
export function createAssignAction(
  project: ProjectView,
  tasks: TaskRow[],
  assigneeId: string | null,
): BatchAction {
  const assignable = listUnfinished(tasks).filter(task => task.type !== 'change_order');
  const changed = assignable.filter(
    task => task.assigneeId !== assigneeId || task.isAssignedToClients,
  );
  const count = formatCount(assignable.length, 'task');
  const result = assigneeId
    ? `Assigned ${count} to ${project.getPerson(assigneeId).name}`
    : `Unassigned ${count}`;
  return {
    taskCount: changed.length,
    batch: { updates: changed.map(({ id }) => ({ id, assigneeId, isAssignedToClients: false })) },
    undoBatch: {
      updates: changed.map(task => ({
        id: task.id,
        assigneeId: task.assigneeId,
        isAssignedToClients: task.isAssignedToClients,
      })),
    },
    message: formatMessage(
      assignable.length,
      result,
      tasks.length - assignable.length,
      'stayed: done tasks and change orders keep their assignee',
    ),
  };
}

export function createCompleteAction(tasks: TaskRow[], userId: string): BatchAction {
  const unfinished = listUnfinished(tasks);
  const changed = unfinished.filter(task => !isApprovalRequired(task));
  const createUndoUpdates = (task: Task) =>
    createStatusEdits(
      { ...createStatusBase(task), status: 'done', completedBy: userId },
      task.status,
    ).map(edit => ({ id: task.id, ...edit }));
  const result =
    changed.length > 0 ? `Marked ${formatCount(changed.length, 'task')} as done` : 'Already done';
  return {
    taskCount: changed.length,
    batch: {
      updates: changed.map(task => ({ id: task.id, status: 'done', base: createStatusBase(task) })),
    },
    undoBatch: { updates: changed.flatMap(createUndoUpdates) },
    message: formatMessage(
      changed.length,
      result,
      unfinished.length - changed.length,
      'can only be completed by an approval',
    ),
  };
}

export function createDeleteAction(project: ProjectView, tasks: TaskRow[]): BatchAction {
  const changed = tasks.filter(task => getTaskPermissions(project, task).canDelete);
  return {
    taskCount: changed.length,
    batch: { deletions: changed.map(({ id }) => id) },
    undoBatch: { restorations: changed.map(({ pending: _pending, ...task }) => task) },
    message: formatMessage(
      changed.length,
      `Deleted ${formatCount(changed.length, 'task')}`,
      tasks.length - changed.length,
      project.role === 'pro'
        ? "with an approval can't be deleted"
        : "by someone else or with an approval can't be deleted",
    ),
  };
}
