import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireManager } from '../members/access.js';
import { getProject } from '../projects/summary.js';
import { drawChangeOrders, PRICED_TYPES } from './changeOrders.js';
import { streamProjectArchive } from './export/archive.js';
import { streamClientPacket } from './export/clientPacket.js';
import { loadReportData, type ReportData } from './reportData.js';
import { renderReport, type ReportDocument } from './reportDocument.js';
import {
  changeOrdersQuerySchema,
  exportQuerySchema,
  taskListQuerySchema,
  reportQuerySchema,
} from './schemas.js';
import { drawSelections } from './selections.js';
import { drawPunchList, drawTaskList } from './taskLists.js';

async function sendReport(
  response: Response,
  title: string,
  data: ReportData,
  draw: (document: ReportDocument) => Promise<void>,
): Promise<void> {
  await pipeline(await renderReport(title, data, draw), response.attachment(`${title}.pdf`));
}

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/reports/task-list',
    summary: 'Render the matching ordinary tasks as a PDF',
    params: idParams,
    query: taskListQuerySchema,
    replyType: 'application/pdf',
    async handle({ context, caller, params, query, response }) {
      const data = await loadReportData(context, caller.userId, params.id, 'task', query);
      return sendReport(response, 'Task list', data, document =>
        drawTaskList(document, data, query.groupBy),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/reports/punch-list',
    summary: 'Render the matching punch items as a PDF',
    params: idParams,
    query: taskListQuerySchema,
    replyType: 'application/pdf',
    async handle({ context, caller, params, query, response }) {
      const data = await loadReportData(context, caller.userId, params.id, 'punch', query);
      return sendReport(response, 'Punch list', data, document =>
        drawPunchList(document, data, query.groupBy),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/reports/selections',
    summary: 'Render the decisions of the matching selections as a PDF',
    params: idParams,
    query: reportQuerySchema,
    replyType: 'application/pdf',
    async handle({ context, caller, params, query, response }) {
      const data = await loadReportData(context, caller.userId, params.id, 'selection', query);
      return sendReport(response, 'Selections', data, document => drawSelections(document, data));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/reports/change-orders',
    summary: 'Render the change orders and priced selections, with their running total, as a PDF',
    params: idParams,
    query: changeOrdersQuerySchema,
    replyType: 'application/pdf',
    async handle({ context, caller, params, query, response }) {
      const data = await loadReportData(context, caller.userId, params.id, PRICED_TYPES, query);
      return sendReport(response, 'Change orders', data, document =>
        drawChangeOrders(document, data),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/export',
    summary: "Download a project's files and records as a ZIP",
    params: idParams,
    query: exportQuerySchema,
    replyType: 'application/zip',
    handle({ context, caller, params, query, response }) {
      const member = requireManager(context, params.id, caller.userId);
      if (query.audience === 'client')
        return streamClientPacket(context, member, response.attachment('Client packet.zip'));
      const project = getProject(context, params.id, caller.userId);
      return streamProjectArchive(context, project, response.attachment('Kingpost export.zip'));
    },
  }),
];
