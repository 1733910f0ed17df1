import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireManager } from '../members/access.js';
import { getProject } from '../projects/summary.js';
import { streamProjectArchive } from './export/archive.js';
import { drawPunchList } from './punchList.js';
import { loadReportData, type ReportData } from './reportData.js';
import { ReportDocument } from './reportDocument.js';
import { punchListQuerySchema, reportQuerySchema } from './schemas.js';
import { drawSelections } from './selections.js';

async function sendReport(
  response: Response,
  title: string,
  data: ReportData,
  draw: (document: ReportDocument) => Promise<void>,
): Promise<void> {
  const document = new ReportDocument(title, data);
  await document.loadFonts();
  await draw(document);
  await document.finish();
  await pipeline(document.pdf, response.attachment(`${title}.pdf`));
}

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/reports/punch-list',
    summary: 'Render the matching punch items as a PDF',
    params: idParams,
    query: punchListQuerySchema,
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
    path: '/projects/:id/export',
    summary: "Download a project's files and records as a ZIP",
    params: idParams,
    replyType: 'application/zip',
    handle({ context, caller, params, response }) {
      requireManager(context, params.id, caller.userId);
      const project = getProject(context, params.id, caller.userId);
      return streamProjectArchive(context, project, response.attachment('Kingpost export.zip'));
    },
  }),
];
