import type { Response } from 'express';
import { getTimestamp, type Context } from '../../../context.js';
import { mapInSlices } from '../../../jobs/timeSlices.js';
import type { Project } from '../../projects/schemas.js';
import { createPathAllocator } from './archivePaths.js';
import { ArchiveWriter } from './archiveWriter.js';
import { renderRecordPage } from './recordPage.js';
import { loadProjectRecords, type ProjectRecords } from './records.js';
import { renderTaskTable } from './taskTable.js';

const MISSING_FILES_HEADING = 'These files are missing from the server, so this export lacks them:';

interface StoredFile {
  fileName: string;
  storageKey: string;
  createdAt: string;
  takenAt?: string | null;
}

/** Adds the files and a list of the missing ones, and returns the path of each file by its id. */
async function addFiles(archive: ArchiveWriter, records: ProjectRecords) {
  const allocatePath = createPathAllocator();
  const archivePaths = new Map<string, string>();
  const missingPaths: string[] = [];

  function addFile(directories: string[], file: StoredFile) {
    const { fileName, storageKey, takenAt, createdAt } = file;
    const archivePath = allocatePath(directories, fileName);
    if (archive.addBlob(archivePath, storageKey, takenAt ?? createdAt)) return archivePath;
    missingPaths.push(archivePath);
  }

  await mapInSlices(records.media, file => {
    const archivePath = addFile(
      ['Files', records.formatter.getName(file.roomId) ?? 'No room'],
      file,
    );
    if (archivePath) archivePaths.set(file.id, archivePath);
  });
  await mapInSlices(records.earlierVersions, version =>
    addFile(['Earlier versions', `Version ${version.versionNumber}`], version),
  );
  if (missingPaths.length > 0) {
    const lines = [MISSING_FILES_HEADING, '', ...missingPaths].map(line => `${line}\r\n`);
    await archive.addText('Missing files.txt', lines);
  }
  return archivePaths;
}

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
