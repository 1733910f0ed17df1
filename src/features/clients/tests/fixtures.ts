/** A Friday. */
export const TODAY = '2027-03-05';
export const PERIOD_START = '2027-02-26T18:00:00.000Z';
export const IN_PERIOD = '2027-03-03T18:00:00.000Z';

export function createTask(title, fields = {}) {
  return {
    id: title,
    title,
    type: 'task',
    status: 'open',
    visibility: 'everyone',
    assigneeId: null,
    isAssignedToClients: false,
    startDate: null,
    dueDate: null,
    completedAt: null,
    options: [],
    decisions: [],
    ...fields,
  };
}

export function createApprovedOrder(title, priceCents, fields = {}) {
  const decisions = [{ answer: 'approved', priceCents, addedDayCount: 0 }];
  return createTask(title, {
    type: 'change_order',
    status: 'done',
    completedAt: IN_PERIOD,
    decisions,
    ...fields,
  });
}

export function createMove(taskId, oldValue, fields = {}) {
  return {
    taskId,
    field: 'dueDate',
    oldValue,
    reason: null,
    visibility: 'everyone',
    createdAt: IN_PERIOD,
    ...fields,
  };
}

/** One team-only task for each figure of the overview and each section of the update. */
export const teamOnlyTasks = [
  createTask('SECRET done', { status: 'done', completedAt: IN_PERIOD }),
  createTask('SECRET this week', { dueDate: TODAY }),
  createTask('SECRET next week', { dueDate: '2027-03-09' }),
  createTask('SECRET finish', { dueDate: '2027-12-01' }),
  createApprovedOrder('SECRET extra', 90_000),
].map(task => ({ ...task, visibility: 'team' }));
