import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { RepeatedRequestError } from '../../database/write.js';
import { HttpError } from '../../http/errors.js';
import { idParams } from '../../http/fields.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { limits } from '../../limits.js';
import { withReceivedFiles } from '../media/multipart.js';
import { requireJob, requireJobTask } from './access.js';
import { answerFormSchema, answerJobDates } from './answers.js';
import { completeJobTask, completionFormSchema } from './completion.js';
import { jobFileRoutes } from './fileRoutes.js';
import { createJobLink, revokeJobLink } from './links.js';
import { requireMailRecipient, setMailStopped } from './mail.js';
import { renderCompletionPage, renderDeclinePage } from './pages/formPages.js';
import { getCardUrl, renderJobPage } from './pages/jobPage.js';
import {
  renderErrorPage,
  renderMailStoppedPage,
  renderStopMailPage,
} from './pages/messagePages.js';
import { createJobView, getJobPath, type JobView } from './pages/parts.js';
import { itemParams, pageOptions, tokenParams } from './routeOptions.js';

const SEE_OTHER = 303;

function requireView(context: Context, token: string): JobView {
  return createJobView(context, requireJob(context, token), token);
}

function requireTaskView(context: Context, { token, id }: z.infer<typeof itemParams>) {
  const view = requireView(context, token);
  return { view, task: requireJobTask(context, view, id) };
}

/** Whether the user can correct the form, as opposed to having lost the task or the link. */
function isCorrectable(error: unknown): error is HttpError {
  return error instanceof HttpError && error.status !== 404;
}

function getTypedNote(request: Request): string | undefined {
  return z.object({ note: z.string() }).safeParse(request.body).data?.note;
}

/** Answers a failed request under `/job/:token` with a page, because a browser shows it. */
export function sendJobErrorPage(context: Context, error: HttpError, response: Response): void {
  const jobPath = getJobPath(context, String(response.req.params.token));
  response.type('html').send(renderErrorPage(error, jobPath));
}

const linkRoutes = [
  defineRoute({
    method: 'post',
    path: '/contacts/:id/link',
    summary: "Issue a contact's job link, which ends the earlier ones",
    params: idParams,
    reply: z.object({ url: z.string() }),
    status: 201,
    handle: ({ context, caller, params }) => createJobLink(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/contacts/:id/link',
    summary: "End a contact's job links and e-mails",
    params: idParams,
    handle: ({ context, caller, params }) => revokeJobLink(context, caller, params.id),
  }),
];

const pageRoutes = [
  definePublicRoute({
    ...pageOptions,
    method: 'get',
    path: '/job/:token',
    summary: "A contact's job page. Opening it changes nothing",
    params: tokenParams,
    query: z.object({
      task: z.coerce.number().optional().catch(undefined).describe('The number of a task to show'),
      result: z.string().optional().catch(undefined).describe('"completed" after a completion'),
    }),
    handle({ context, params, query, response }) {
      const view = requireView(context, params.token);
      const thanks = 'Marked as done. Thank you.';
      const notice =
        query.result === 'completed' ? { tone: 'success' as const, text: thanks } : undefined;
      response.send(renderJobPage(view, { taskNumber: query.task, notice }));
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'post',
    path: '/job/:token/tasks/:id/confirm',
    summary: "Confirm a task's dates",
    params: itemParams,
    body: answerFormSchema,
    isFormBody: true,
    handle({ context, params, body, response }) {
      const { view, task } = requireTaskView(context, params);
      try {
        answerJobDates(context, view, task.id, 'confirmed', body);
        response.redirect(SEE_OTHER, getCardUrl(view.path, task));
      } catch (error) {
        if (!isCorrectable(error)) throw error;
        const notice = { tone: 'warning' as const, text: error.details.userMessage };
        response
          .status(error.status)
          .send(renderJobPage(view, { taskNumber: task.number, notice }));
      }
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'get',
    path: '/job/:token/tasks/:id/decline',
    summary: "The form that declines a task's dates",
    params: itemParams,
    handle({ context, params, response }) {
      const { view, task } = requireTaskView(context, params);
      response.send(renderDeclinePage(view, task));
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'post',
    path: '/job/:token/tasks/:id/decline',
    summary: "Decline a task's dates, with a note",
    params: itemParams,
    body: answerFormSchema,
    isFormBody: true,
    handle({ context, params, body, response }) {
      const { view, task } = requireTaskView(context, params);
      try {
        answerJobDates(context, view, task.id, 'declined', body);
        response.redirect(SEE_OTHER, getCardUrl(view.path, task));
      } catch (error) {
        if (!isCorrectable(error)) throw error;
        const refusal = { message: error.details.userMessage, note: body.note };
        response.status(error.status).send(renderDeclinePage(view, task, refusal));
      }
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'get',
    path: '/job/:token/tasks/:id/completion',
    summary: 'The form that marks a task as done',
    params: itemParams,
    handle({ context, params, response }) {
      const { view, task } = requireTaskView(context, params);
      response.send(renderCompletionPage(view, task));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/job/:token/tasks/:id/completion',
    summary: 'Mark a task as done, with photos and a note',
    params: itemParams,
    multipartBody: completionFormSchema.extend({ photos: z.array(z.file()).optional() }),
    ...pageOptions,
    async handle({ context, params, request, response }) {
      const { view, task } = requireTaskView(context, params);
      const part = { name: 'photos', maxCount: limits.attachedPhotoCount };
      try {
        await withReceivedFiles({ context, request, response }, part, (photos, body) => {
          const fields = parseInput(completionFormSchema, body, 'body');
          return completeJobTask(context, {
            ...fields,
            photos,
            token: params.token,
            taskId: task.id,
          });
        });
      } catch (error) {
        if (isCorrectable(error)) {
          const refusal = { message: error.details.userMessage, note: getTypedNote(request) };
          return void response.status(error.status).send(renderCompletionPage(view, task, refusal));
        }
        if (!(error instanceof RepeatedRequestError)) throw error;
      }
      const isDone = requireJobTask(context, view, task.id).status === 'done';
      response.redirect(
        SEE_OTHER,
        isDone ? `${view.path}?result=completed` : getCardUrl(view.path, task),
      );
    },
  }),
];

const mailRoutes = [
  definePublicRoute({
    ...pageOptions,
    method: 'get',
    path: '/job/:token/e-mails',
    summary: "The page that stops a contact's e-mails. Opening it changes nothing",
    params: tokenParams,
    handle({ context, params, response }) {
      const { contact, isRevoked } = requireMailRecipient(context, params.token);
      const restartUrl = isRevoked
        ? undefined
        : `${getJobPath(context, params.token)}/e-mails?restart=true`;
      response.send(
        contact.isMailStopped ? renderMailStoppedPage(restartUrl) : renderStopMailPage(),
      );
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'post',
    path: '/job/:token/e-mails',
    summary: "Stop a contact's e-mails, or restart them",
    params: tokenParams,
    query: z.object({ restart: z.stringbool().default(false) }),
    handle({ context, params, query, response }) {
      setMailStopped(context, params.token, !query.restart);
      const jobPath = getJobPath(context, params.token);
      response.redirect(SEE_OTHER, query.restart ? jobPath : `${jobPath}/e-mails`);
    },
  }),
];

export const jobLinkRoutes = [...linkRoutes, ...pageRoutes, ...mailRoutes, ...jobFileRoutes];
