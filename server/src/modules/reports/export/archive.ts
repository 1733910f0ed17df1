import type { Response } from 'express';
import { getTimestamp, type Context } from '../../../context.js';
import type { Project } from '../../projects/schemas.js';
import { addFiles } from './archiveFiles.js';
import { ArchiveWriter } from './archiveWriter.js';
import { renderRecordPage } from './recordPage.js';
import { loadProjectRecords } from './records.js';
import { renderTaskTable } from './taskTable.js';

/** Streams a project as a ZIP. */
export async function streamProjectArchive(
  context: Context,
  project: Project,
  response: Response,
): Promise<void> {
  const records = await loadProjectRecords(context, project);
  const archive = new ArchiveWriter(context);
  try {
    const archivePaths = await addFiles(archive, records);
    const recordPage = await renderRecordPage(records, archivePaths, getTimestamp(context));
    await archive.addText('Project record.html', recordPage);
    await archive.addText('Tasks.csv', await renderTaskTable(records));
    await archive.send(response);
  } finally {
    await archive.close();
  }
}
