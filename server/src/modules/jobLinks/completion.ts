import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Content } from '../../database/tables/media.js';
import { assertNotRepeated, runWrite, type Write } from '../../database/write.js';
import { createValidationError } from '../../http/errors.js';
import { createTextSchema, idSchema, visibilitySchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { insertComment } from '../comments/service.js';
import { getMediaKind, processFile } from '../images/processing.js';
import { BlobBatch } from '../media/blobs.js';
import { createStoredName } from '../media/fileNames.js';
import { detectFileType } from '../media/fileTypes.js';
import type { ReceivedFile } from '../media/multipart.js';
import { assertStorageAvailable } from '../media/storageLimit.js';
import { insertRow } from '../sync/rows.js';
import { applyTaskUpdate } from '../tasks/service.js';
import { assertAudienceNotWidened } from '../writes/audience.js';
import { createJobMember, requireJob, requireJobTask, type Job } from './access.js';
import { formNoteSchema } from './answers.js';

export const completionFormSchema = z.object({
  submissionId: idSchema.describe('A submission that repeats this id changes nothing'),
  visibility: visibilitySchema.optional().describe("The task's audience when the form was shown"),
  note: formNoteSchema.pipe(createTextSchema('The note', limits.answerNoteLength).optional()),
});

interface Completion extends z.infer<typeof completionFormSchema> {
  token: string;
  taskId: string;
  photos: ReceivedFile[];
}

type StoredPhoto = Content & { fileName: string };

async function storePhoto(
  context: Context,
  batch: BlobBatch,
  userId: string,
  { temporaryPath, originalName, signal }: ReceivedFile,
): Promise<StoredPhoto> {
  const type = await detectFileType(temporaryPath, originalName);
  if (getMediaKind(type) !== 'photo') {
    throw createValidationError(
      'photos',
      `photos holds a file of type "${type.mime}"`,
      `${originalName} isn't a photo.`,
    );
  }
  const photo = await processFile(context, temporaryPath, type, { userId, signal });
  const fileName = createStoredName(originalName, photo.extension);
  return { ...(await batch.storeContent(photo)), fileName };
}

function insertPhoto(write: Write, { contact, project }: Job, photo: StoredPhoto): string {
  // Contacts cost nothing to add, so their uploads count towards the Pro's limit.
  assertStorageAvailable(write, contact.managedBy, photo.sizeBytes);
  return insertRow(write, 'media', {
    ...photo,
    id: randomUUID(),
    projectId: project.id,
    uploaderId: contact.id,
    kind: 'photo',
    visibility: 'team',
    isUnclaimed: true,
    isListed: false,
  }).id;
}

/** Completes a task, and adds the photos and the note to its thread under the contact's name. */
export async function completeJobTask(context: Context, completion: Completion): Promise<void> {
  const { token, taskId, submissionId, visibility, note = '' } = completion;
  const userId = requireJob(context, token).contact.id;
  const caller = { userId, idempotencyKey: submissionId };
  assertNotRepeated(context, caller);
  await BlobBatch.run(context, async batch => {
    const photos: StoredPhoto[] = [];
    for (const file of completion.photos)
      photos.push(await storePhoto(context, batch, userId, file));
    runWrite(context, caller, write => {
      // The link and the assignment can end while the photos are processed.
      const job = requireJob(write, token);
      const member = createJobMember(job);
      const row = requireJobTask(write, job, taskId);
      const id = note !== '' || photos.length > 0 ? randomUUID() : undefined;
      if (id) assertAudienceNotWidened(row, { base: { visibility } });
      const task = applyTaskUpdate(write, member, row, { status: 'done', fixCommentId: id });
      if (!id) return;
      const mediaIds = photos.map(photo => insertPhoto(write, job, photo));
      insertComment(write, member, task, { id, parentType: 'task', text: note, mediaIds });
    });
  });
}
