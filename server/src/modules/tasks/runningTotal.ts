import type { Decision, TaskRow } from '../../database/tables/tasks.js';

/** Returns the approval that is in force. One that the client cannot read is not agreed. */
export function findCurrentApproval(task: TaskRow): Decision | undefined {
  const decision = task.decisions.at(-1);
  const isDecided = task.type === 'change_order' || task.options.length > 0;
  const isInForce = isDecided && task.status === 'done' && task.visibility === 'everyone';
  return isInForce && decision?.answer === 'approved' ? decision : undefined;
}

/** Sums the priced approvals. `computeRunningTotal` in the app has the same rule. */
export function computeRunningTotal(tasks: TaskRow[]) {
  const total = { approvalCount: 0, priceCents: 0, addedDayCount: 0 };
  for (const approval of tasks.map(findCurrentApproval)) {
    if (!approval || approval.priceCents === null) continue;
    total.approvalCount += 1;
    total.priceCents += approval.priceCents;
    total.addedDayCount += approval.addedDayCount;
  }
  return total;
}
