import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { answerDates, confirmationInputSchema } from './confirmations.js';
import { decideTask } from './answers.js';
import { reviewFix, reviewInputSchema } from './reviews.js';
import { createDecisionSchema, createTaskSchema, taskSchema, updateTaskSchema } from './schemas.js';
import { createTask, deleteTask, updateTask } from './service.js';

export const taskRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/tasks',
    summary: 'Create a task',
    params: idParams,
    body: createTaskSchema,
    reply: taskSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createTask(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/tasks/:id',
    summary: 'Change the given fields of a task',
    params: idParams,
    body: updateTaskSchema,
    reply: taskSchema,
    handle: ({ context, caller, params, body }) => updateTask(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/tasks/:id',
    summary: 'Delete a task',
    params: idParams,
    handle: ({ context, caller, params }) => deleteTask(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/decisions',
    summary: 'Approve an option of a selection, or answer a change order',
    params: idParams,
    body: createDecisionSchema,
    reply: taskSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => decideTask(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/confirmations',
    summary: "Confirm or decline a task's dates, as its assignee",
    params: idParams,
    body: confirmationInputSchema,
    reply: taskSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => answerDates(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/tasks/:id/reviews',
    summary: 'Accept the fix of a punch item, or send it back',
    params: idParams,
    body: reviewInputSchema,
    reply: taskSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => reviewFix(context, caller, params.id, body),
  }),
];
