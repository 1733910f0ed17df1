import { mapInSlices } from '../../../jobs/timeSlices.js';
import type { Visibility } from '../../../policy.js';
import { createPathAllocator } from './archivePaths.js';
import type { ArchiveWriter } from './archiveWriter.js';
import type { ProjectRecords } from './records.js';

const MISSING_FILES_HEADING = 'These files are missing from the server, so this export lacks them:';
/** The mark is in the name, so that it stays with a file that is copied out of the ZIP. */
const TEAM_ONLY_PREFIX = 'Team only - ';

interface StoredFile {
  fileName: string;
  storageKey: string;
  visibility: Visibility;
  takenAt?: string | null;
  createdAt: string;
}

/** Adds the files and a list of the missing ones, and returns the path of each file by its id. */
export async function addFiles(
  archive: ArchiveWriter,
  records: Pick<ProjectRecords, 'formatter' | 'media' | 'earlierVersions'>,
) {
  const allocatePath = createPathAllocator();
  const archivePaths = new Map<string, string>();
  const missingPaths: string[] = [];

  function addFile(directories: string[], file: StoredFile) {
    const { fileName, storageKey, visibility, takenAt, createdAt } = file;
    const prefix = visibility === 'team' ? TEAM_ONLY_PREFIX : '';
    const archivePath = allocatePath(directories, prefix + fileName);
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
