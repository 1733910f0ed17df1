import { createReadStream, type ReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { ZipFile } from 'yazl';
import { getTimestamp, type Context } from '../../../context.js';
import type { Project } from '../../projects/schemas.js';
import { createPathAllocator } from './archivePaths.js';
import { renderRecordPage } from './recordPage.js';
import { loadProjectRecords } from './records.js';
import { renderTaskTable } from './taskTable.js';

interface StoredFile {
  storageKey: string;
  sizeBytes: number;
  createdAt: string;
}

/** Streams a project as a ZIP. Entries are uncompressed, so the total size is known for progress. */
export async function streamProjectArchive(
  context: Context,
  project: Project,
  response: Response,
): Promise<void> {
  const records = loadProjectRecords(context, project);
  const zip = new ZipFile();
  const allocatePath = createPathAllocator();
  const archivePaths = new Map<string, string>();
  let openFile: ReadStream | undefined;

  function addStoredFile(archivePath: string, { storageKey, sizeBytes, createdAt }: StoredFile) {
    const options = { size: sizeBytes, mtime: new Date(createdAt), compress: false };
    zip.addReadStreamLazy(archivePath, options, provideStream => {
      openFile = createReadStream(context.blobStore.getPath(storageKey));
      provideStream(
        null,
        openFile.on('error', error => zip.emit('error', error)),
      );
    });
  }

  for (const file of records.media) {
    const archivePath = allocatePath(
      ['Files', records.formatter.getName(file.roomId) ?? 'No room'],
      file.fileName,
    );
    archivePaths.set(file.id, archivePath);
    addStoredFile(archivePath, file);
  }
  for (const version of records.earlierVersions) {
    addStoredFile(
      allocatePath(['Earlier versions', `Version ${version.versionNumber}`], version.fileName),
      version,
    );
  }
  const recordPage = renderRecordPage(records, archivePaths, getTimestamp(context));
  zip.addBuffer(Buffer.from(recordPage), 'Project record.html', { compress: false });
  zip.addBuffer(Buffer.from(renderTaskTable(records)), 'Tasks.csv', { compress: false });

  zip.on('error', (error: Error) => response.destroy(error));
  // Without ZIP64, yazl predicts 76 bytes too many once the central directory exceeds 64 KB.
  zip.end({ forceZip64Format: true, comment: '' }, (totalBytes?: number) =>
    response.setHeader('Content-Length', String(totalBytes)),
  );
  try {
    await pipeline(zip.outputStream, response);
  } finally {
    openFile?.destroy();
  }
}
