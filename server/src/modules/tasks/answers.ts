import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { loadWritableRow } from '../sync/access.js';
import { resolveChangeOrderAnswer } from './changeOrders.js';
import { recordDecision } from './decisions.js';
import { serializeTask, type CreateDecisionInput, type Task } from './schemas.js';
import { resolveSelectionAnswer } from './selections.js';

export function decideTask(
  context: Context,
  caller: Caller,
  taskId: string,
  input: CreateDecisionInput,
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    const answer =
      row.type === 'change_order'
        ? resolveChangeOrderAnswer(write, member, row, input)
        : resolveSelectionAnswer(member, row, input);
    return serializeTask(recordDecision(write, member, row, answer, input), member.role);
  });
}
