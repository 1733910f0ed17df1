import { z } from 'zod';
import type { Context } from '../../context.js';
import { confirmationAnswers, type TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { createTextSchema } from '../../http/fields.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { authorize } from '../../policy.js';
import type { Member } from '../members/access.js';
import { notifyUsers } from '../notifications/notify.js';
import { hasDates, haveSameDates, taskDatesSchema } from '../notifications/taskDates.js';
import { loadWritableRow } from '../sync/access.js';
import { updateRow } from '../sync/rows.js';
import { performedAtSchema, resolvePerformedAt } from '../writes/performedAt.js';
import { listAssignerIds } from './assignment.js';
import { serializeTask, type Task } from './schemas.js';

export const confirmationInputSchema = z
  .object({
    answer: z.enum(confirmationAnswers),
    note: createTextSchema('The note', limits.answerNoteLength).optional(),
    base: taskDatesSchema.optional().describe('The dates that the assignee answers'),
    performedAt: performedAtSchema,
  })
  .meta({ id: 'CreateConfirmation' });

export type ConfirmationInput = z.infer<typeof confirmationInputSchema>;

function assertDatesAnswerable(task: TaskRow, { base = task }: ConfirmationInput): void {
  if (hasDates(task) && haveSameDates(task, base)) return;
  throw createConflictError(
    'dates_changed',
    `Task "${task.id}" has no dates, or other dates than base`,
    'The dates changed before your answer arrived. Check the new ones, and answer again.',
  );
}

/** Stores the assignee's answer to the dates. A repeated or outdated answer changes nothing. */
export function recordConfirmation(
  write: Write,
  member: Member,
  row: TaskRow,
  input: ConfirmationInput,
): TaskRow {
  authorize(member, 'answerDates', row);
  if (row.status === 'done') return row;
  assertDatesAnswerable(row, input);
  const { answer } = input;
  const note = input.note || null;
  const answeredAt = resolvePerformedAt(write, input.performedAt);
  const previous = row.confirmation;
  if (previous && previous.answer === answer && previous.note === note) return row;
  if (previous && previous.answeredAt > answeredAt) return row;
  const isNoteTeamOnly = member.role !== 'client';
  const task = updateRow(write, 'tasks', row, {
    confirmation: { answer, note, isNoteTeamOnly, answeredBy: member.userId, answeredAt },
    movedFrom: null,
  });
  const notice = { kind: answer, refType: 'task', item: task, note } as const;
  notifyUsers(write, listAssignerIds(write, task), notice);
  return task;
}

export function answerDates(
  context: Context,
  caller: Caller,
  taskId: string,
  input: ConfirmationInput,
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    return serializeTask(recordConfirmation(write, member, row, input), member.role);
  });
}
