import type { Response } from 'express';
import { createDisconnectSignal } from '../../http/disconnection.js';
import { createNotFoundError } from '../../http/errors.js';
import { definePublicRoute } from '../../http/route.js';
import { COMPANY_LOGO_MIME } from '../../pages/layout.js';
import { CALENDAR_TYPE } from '../calendars/icalendar.js';
import { sendBlob, sendDownload } from '../media/delivery.js';
import { findCompany } from '../members/company.js';
import { drawSpot } from '../sheets/spotImages.js';
import { findJobSpot, requireJob, requireJobFile, requireJobTask } from './access.js';
import { renderJobCalendar } from './calendar.js';
import { renderFileListPage } from './pages/jobPage.js';
import { createJobView } from './pages/parts.js';
import { createJobMiddleware, itemParams, pageOptions, tokenParams } from './routeOptions.js';

/** Every answer reloads the page, which must not fetch its pictures again on a weak signal. */
function allowBrowserCache(response: Response): void {
  response.setHeader('Cache-Control', 'private, max-age=3600');
}

export const jobFileRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/job/:token/logo',
    summary: "The logo of the builder's company",
    params: tokenParams,
    replyType: COMPANY_LOGO_MIME,
    createMiddleware: createJobMiddleware,
    handle({ context, params, response }) {
      const { project } = requireJob(context, params.token);
      const logoKey = findCompany(context, project.id)?.logoKey;
      if (!logoKey) throw createNotFoundError('logo', project.id);
      allowBrowserCache(response);
      sendBlob(context, response, logoKey, COMPANY_LOGO_MIME);
    },
  }),
  definePublicRoute({
    ...pageOptions,
    method: 'get',
    path: '/job/:token/files',
    summary: 'The page of every file that is shared with trades',
    params: tokenParams,
    handle({ context, params: { token }, response }) {
      response.send(renderFileListPage(createJobView(context, requireJob(context, token), token)));
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/job/:token/files/:id',
    summary: "The current version of a shared file, or of a file of the contact's task",
    params: itemParams,
    replyType: 'application/octet-stream',
    createMiddleware: createJobMiddleware,
    handle({ context, params, response }) {
      const file = requireJobFile(context, requireJob(context, params.token), params.id);
      // A photo opens in the browser, at a size that a weak signal can load.
      const previewKey = file.kind === 'photo' && file.feedThumbnailKey;
      if (previewKey && !file.isSharedWithTrades)
        sendBlob(context, response, previewKey, 'image/jpeg');
      else sendDownload(context, response, file);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/job/:token/files/:id/thumbnail',
    summary: 'The thumbnail of such a file',
    params: itemParams,
    replyType: 'image/jpeg',
    createMiddleware: createJobMiddleware,
    handle({ context, params, response }) {
      const file = requireJobFile(context, requireJob(context, params.token), params.id);
      if (!file.gridThumbnailKey) throw createNotFoundError('thumbnail', params.id);
      allowBrowserCache(response);
      sendBlob(context, response, file.gridThumbnailKey, 'image/jpeg');
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/job/:token/tasks/:id/spot',
    summary: "The part of the plan around a task's pin",
    params: itemParams,
    replyType: 'image/jpeg',
    createMiddleware: createJobMiddleware,
    async handle({ context, params, response }) {
      const job = requireJob(context, params.token);
      const spot = findJobSpot(context, requireJobTask(context, job, params.id));
      if (!spot) throw createNotFoundError('spot', params.id);
      const signal = createDisconnectSignal(response);
      const image = await drawSpot(context, spot, { userId: job.contact.id, signal });
      allowBrowserCache(response);
      response.type('jpeg').send(image);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/job/:token/calendar.ics',
    summary: "The dates of the contact's tasks as an iCalendar feed",
    params: tokenParams,
    replyType: CALENDAR_TYPE,
    createMiddleware: createJobMiddleware,
    handle({ context, params, response }) {
      const feed = renderJobCalendar(context, requireJob(context, params.token));
      response.type(CALENDAR_TYPE).send(feed);
    },
  }),
];
