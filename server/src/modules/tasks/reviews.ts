import { z } from 'zod';
import type { Context } from '../../context.js';
import { reviewResults, type Review, type TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { createTextSchema } from '../../http/fields.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { authorize } from '../../policy.js';
import type { Member } from '../members/access.js';
import { findAssigneeRole } from '../members/assignees.js';
import { queueContactNotice } from '../notifications/contactNotices.js';
import { notifyUsers } from '../notifications/notify.js';
import { loadWritableRow } from '../sync/access.js';
import { updateRow } from '../sync/rows.js';
import { performedAtSchema, resolvePerformedAt } from '../writes/performedAt.js';
import { serializeTask, taskSchema, type Task } from './schemas.js';
import { applyTaskUpdate } from './service.js';

export const reviewInputSchema = z
  .object({
    result: z.enum(reviewResults),
    note: createTextSchema('The note', limits.answerNoteLength).optional(),
    base: taskSchema.pick({ fixNumber: true }).optional().describe('The fix that the Pro saw'),
    performedAt: performedAtSchema,
  })
  .meta({ id: 'CreateReview' });

type ReviewInput = z.infer<typeof reviewInputSchema>;
type Verdict = Pick<Review, 'result' | 'fixNumber' | 'note'>;

function isRecorded({ review }: TaskRow, { result, fixNumber, note }: Verdict): boolean {
  return review?.result === result && review.fixNumber === fixNumber && review.note === note;
}

function assertFixIsCurrent(task: TaskRow, fixNumber: number): void {
  if (task.type !== 'punch' || task.status !== 'done') {
    throw createConflictError(
      'no_fix',
      `Task "${task.id}" has type "${task.type}" and status "${task.status}", not "punch" and "done"`,
      'This is no longer a finished punch item, so there is no fix to check.',
    );
  }
  if (task.fixNumber !== fixNumber) {
    throw createConflictError(
      'fix_changed',
      `base.fixNumber is ${fixNumber}, but task "${task.id}" has fixNumber ${task.fixNumber}`,
      'This item was fixed again after you looked at it. Check the new fix.',
    );
  }
}

function isClient(write: Write, { projectId }: TaskRow, userId: string | null): boolean {
  return userId !== null && findAssigneeRole(write, projectId, userId) === 'client';
}

/** Reopens a fix, and tells the assignee and whoever made it. */
function sendFixBack(write: Write, member: Member, row: TaskRow, note: string | null): TaskRow {
  const task = applyTaskUpdate(write, member, row, { status: 'open' });
  const notice = { kind: 'sent_back', refType: 'task', item: task, note } as const;
  notifyUsers(write, [task.assigneeId], notice);
  // The note is team-only unless the assignee is a client.
  const isNoteHidden =
    !isClient(write, task, task.assigneeId) && isClient(write, task, row.completedBy);
  notifyUsers(write, [row.completedBy], isNoteHidden ? { ...notice, note: null } : notice);
  queueContactNotice(write, task, 'sent_back');
  return task;
}

/** Accepts a fix or sends it back. A repeated review changes nothing. */
function recordReview(write: Write, member: Member, row: TaskRow, input: ReviewInput): TaskRow {
  authorize(member, 'reviewFix');
  const { result, base: { fixNumber } = row } = input;
  const verdict = { result, fixNumber, note: input.note || null };
  if (isRecorded(row, verdict)) return row;
  assertFixIsCurrent(row, fixNumber);
  const task = updateRow(write, 'tasks', row, {
    isToCheck: false,
    review: {
      ...verdict,
      isNoteTeamOnly: !isClient(write, row, row.assigneeId),
      reviewedBy: member.userId,
      reviewedAt: resolvePerformedAt(write, input.performedAt),
    },
  });
  return result === 'sent_back' ? sendFixBack(write, member, task, verdict.note) : task;
}

export function reviewFix(
  context: Context,
  caller: Caller,
  taskId: string,
  input: ReviewInput,
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    return serializeTask(recordReview(write, member, row, input), member.role);
  });
}
