import type { Schemas, Task } from '../api/types';

type DecidedTask = Pick<Task, 'type' | 'status' | 'visibility' | 'options' | 'decisions'>;

/** Returns the approval that is in force. One that the client cannot read is not agreed. */
export function findCurrentApproval(task: DecidedTask): Schemas['Decision'] | undefined {
  const decision = task.decisions.at(-1);
  if (task.status !== 'done' || task.visibility === 'team') return undefined;
  // A reopened selection whose options were removed completes without an approval.
  if (task.type !== 'change_order' && task.options.length === 0) return undefined;
  return decision?.answer === 'approved' ? decision : undefined;
}

/** Sums the priced approvals. `computeRunningTotal` on the server has the same rule. */
export function computeRunningTotal(tasks: DecidedTask[]) {
  const approvals = tasks
    .flatMap(task => findCurrentApproval(task) ?? [])
    .filter(({ priceCents }) => typeof priceCents === 'number');
  return {
    approvalCount: approvals.length,
    priceCents: approvals.reduce((sum, approval) => sum + approval.priceCents!, 0),
    addedDayCount: approvals.reduce((sum, approval) => sum + approval.addedDayCount, 0),
  };
}
