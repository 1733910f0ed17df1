import { buffer } from 'node:stream/consumers';
import type { Response } from 'express';
import type { Context } from '../../../context.js';
import { media } from '../../../database/tables/media.js';
import type { TaskRow } from '../../../database/tables/tasks.js';
import { canRead, matchReadable } from '../../../policy.js';
import type { Member } from '../../members/access.js';
import { drawChangeOrders, PRICED_TYPES } from '../changeOrders.js';
import { loadListedRows } from '../listedRows.js';
import { drawPunchList } from '../taskLists.js';
import { loadReportData, type ReportData } from '../reportData.js';
import { renderReport } from '../reportDocument.js';
import { drawSelections } from '../selections.js';
import { addFiles } from './archiveFiles.js';
import { ArchiveWriter } from './archiveWriter.js';
import { listEarlierVersions } from './records.js';

const RECORD_TITLE = 'Close-out record';

async function renderRecord(data: ReportData): Promise<Buffer> {
  const selectTypes = (...types: TaskRow['type'][]) => ({
    ...data,
    tasks: data.tasks.filter(task => types.includes(task.type)),
  });
  const pdf = await renderReport(RECORD_TITLE, data, async document => {
    document.startSection('Selections');
    await drawSelections(document, selectTypes('selection'));
    document.startSection('Change orders');
    await drawChangeOrders(document, selectTypes(...PRICED_TYPES));
    document.startSection('Punch list');
    await drawPunchList(document, selectTypes('punch'), 'room');
  });
  return buffer(pdf);
}

/** Of the earlier versions, a client can read only those that a decision keeps. */
function listKeptVersions(context: Context, { project, tasks }: ReportData) {
  const keptDocuments = tasks.flatMap(task => task.decisions).flatMap(({ documents }) => documents);
  return listEarlierVersions(context, project.id).flatMap(version => {
    const kept = keptDocuments.find(
      ({ mediaId, versionNumber }) =>
        mediaId === version.mediaId && versionNumber === version.versionNumber,
    );
    return kept && canRead('client', version.visibility)
      ? { ...version, fileName: kept.fileName }
      : [];
  });
}

/** Streams a ZIP of the records and files that the project's clients can read. */
export async function streamClientPacket(
  context: Context,
  { userId, projectId }: Member,
  response: Response,
): Promise<void> {
  const data = await loadReportData(context, userId, projectId, [...PRICED_TYPES, 'punch'], {
    includeTeamOnly: false,
  });
  const archive = new ArchiveWriter(context);
  try {
    archive.addBuffer(`${RECORD_TITLE}.pdf`, await renderRecord(data));
    await addFiles(archive, {
      formatter: data.formatter,
      media: await loadListedRows(context, 'media', projectId, matchReadable('client', media)),
      earlierVersions: listKeptVersions(context, data),
    });
    await archive.send(response);
  } finally {
    await archive.close();
  }
}
