import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { authorizeNewItem } from '../../policy.js';
import { processFile } from '../images/processing.js';
import { requireActiveMember } from '../members/access.js';
import { assertLabelsExist } from '../projects/labels.js';
import { insertRow } from '../sync/rows.js';
import { detectFileType } from './fileTypes.js';
import type { ReceivedFile } from './multipart.js';
import { serializeMedia, type Media, type UploadFields } from './schemas.js';

function authorizeUpload(context: Context, caller: Caller, fields: UploadFields): void {
  authorizeNewItem(
    requireActiveMember(context, fields.projectId, caller.userId),
    fields.visibility ?? 'everyone',
  );
  assertLabelsExist(context, fields.projectId, fields);
}

export async function uploadMedia(
  context: Context,
  caller: Caller,
  fields: UploadFields,
  file: ReceivedFile,
): Promise<Media> {
  const { blobStore } = context;
  const {
    id = randomUUID(),
    projectId,
    roomId,
    categoryId,
    visibility = 'everyone',
    isAttachment = false,
  } = fields;
  authorizeUpload(context, caller, fields);
  const fileName = fields.fileName ?? file.originalName;
  const type = await detectFileType(file.temporaryPath, fileName);
  const { mime, width, height, contentPath, thumbnailPaths } = await processFile(
    context,
    file.temporaryPath,
    type,
  );
  const { size: sizeBytes } = await stat(contentPath);
  const keys = {
    storageKey: await blobStore.store(contentPath),
    feedThumbnailKey: thumbnailPaths && (await blobStore.store(thumbnailPaths.feed)),
    gridThumbnailKey: thumbnailPaths && (await blobStore.store(thumbnailPaths.grid)),
  };
  try {
    return runWrite(context, caller, write => {
      // The membership can change while the file is processed.
      authorizeUpload(write, caller, fields);
      const row = insertRow(write, 'media', {
        ...keys,
        id,
        projectId,
        uploaderId: caller.userId,
        fileName,
        mime,
        sizeBytes,
        width,
        height,
        kind: mime.startsWith('image/') ? 'photo' : 'document',
        roomId,
        categoryId,
        visibility,
        isUnclaimed: isAttachment,
        isListed: !isAttachment,
      });
      return serializeMedia(row);
    });
  } catch (error) {
    for (const key of Object.values(keys)) if (key) await blobStore.remove(key);
    throw error;
  }
}
