import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Confirmation, TaskRow } from '../../database/tables/tasks.js';
import { runWrite } from '../../database/write.js';
import { parseInput } from '../../http/validation.js';
import { confirmationInputSchema, recordConfirmation } from '../tasks/confirmations.js';
import { createJobMember, requireJobTask, type Job } from './access.js';

/** A browser submits a line break as CRLF, and counts it as one character in `maxlength`. */
export const formNoteSchema = z
  .string()
  .overwrite(note => note.replaceAll('\r\n', '\n'))
  .optional();

const formDateSchema = z.string().nullable().default(null);

export const answerFormSchema = z.object({
  note: formNoteSchema,
  startDate: formDateSchema,
  dueDate: formDateSchema,
  dueTime: formDateSchema,
});

export function answerJobDates(
  context: Context,
  job: Job,
  taskId: string,
  answer: Confirmation['answer'],
  { note, ...base }: z.infer<typeof answerFormSchema>,
): TaskRow {
  const input = parseInput(confirmationInputSchema, { answer, note, base }, 'body');
  return runWrite(context, { userId: job.contact.id }, write =>
    recordConfirmation(write, createJobMember(job), requireJobTask(write, job, taskId), input),
  );
}
