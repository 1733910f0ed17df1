import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { authorizeNewItem } from '../../policy.js';
import { getMediaKind, processFile } from '../images/processing.js';
import { resolveLabelIds } from '../labels/rows.js';
import { requireActiveMember, type Member } from '../members/access.js';
import { queueIndexing } from '../sheets/indexing/indexer.js';
import { createStoredPin } from '../sheets/pins.js';
import { insertRow } from '../sync/rows.js';
import { BlobBatch } from './blobs.js';
import { createStoredName } from './fileNames.js';
import { detectFileType } from './fileTypes.js';
import type { ReceivedFile } from './multipart.js';
import { queueThumbnails } from './pdfThumbnails.js';
import { serializeMedia, type Media, type UploadFields } from './schemas.js';
import { assertStorageAvailable } from './storageLimit.js';
import { resolveTakenAt } from './takenAt.js';

function authorizeUpload(context: Context, caller: Caller, fields: UploadFields): Member {
  const member = requireActiveMember(context, fields.projectId, caller.userId);
  authorizeNewItem(member, fields.visibility ?? 'everyone');
  return member;
}

export async function uploadMedia(
  context: Context,
  caller: Caller,
  fields: UploadFields,
  file: ReceivedFile,
): Promise<Media> {
  const {
    id = randomUUID(),
    projectId,
    fileName = file.originalName,
    visibility = 'everyone',
    isAttachment = false,
  } = fields;
  authorizeUpload(context, caller, fields);
  const type = await detectFileType(file.temporaryPath, fileName);
  const processedFile = await processFile(context, file.temporaryPath, type, {
    userId: caller.userId,
    signal: file.signal,
  });
  return BlobBatch.run(context, async batch => {
    const content = await batch.storeContent(processedFile);
    return runWrite(context, caller, write => {
      // The membership can change while the file is processed.
      const member = authorizeUpload(write, caller, fields);
      assertStorageAvailable(write, caller.userId, content.sizeBytes);
      const row = insertRow(write, 'media', {
        ...content,
        id,
        projectId,
        uploaderId: caller.userId,
        fileName: createStoredName(fileName, processedFile.extension),
        kind: getMediaKind(type),
        ...resolveLabelIds(write, projectId, fields),
        visibility,
        takenAt: resolveTakenAt(write, member.timeZone, [
          fields.takenAt,
          processedFile.captureTime,
        ]),
        caption: fields.caption || null,
        // A late photo must not be lost because its plan is gone.
        pin: fields.pin && createStoredPin(write, member, fields.pin),
        isUnclaimed: isAttachment,
        isListed: !isAttachment,
      });
      queueThumbnails(write, row);
      return serializeMedia(queueIndexing(write, row), member.role);
    });
  });
}
