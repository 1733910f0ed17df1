import { v4 as generateUuid } from 'uuid';
import { logRejection } from '../logging/logError';
import { listKeys, readJson, type KeyValueStore } from '../ports/keyValueStore';
import type { Change } from './changes';
import { extractDraftContent, type DraftContent } from './draftContent';
import { storagePaths } from './keys';
import type { NewOperation, Outbox } from './outbox';
import { updateOperations } from './queueEdits';

/** Represents a draft as a post that is never sent, so that Unsent changes lists it. */
function createDraftOperations(projectId: string, { texts, files }: DraftContent): NewOperation[] {
  if (texts.length === 0 && files.length === 0) return [];
  const uploads = files.map((file): Change => {
    const body = { file, isAttachment: true };
    return { type: 'media.upload', projectId, rowId: generateUuid(), body };
  });
  const post: Change = {
    type: 'post.create',
    projectId,
    rowId: generateUuid(),
    body: {
      text: texts.join('\n\n'),
      mediaIds: uploads.map(upload => upload.rowId),
      visibility: 'team',
      roomId: '',
      categoryId: '',
    },
  };
  return [...uploads, post].map(change => ({ change, state: 'obsolete', isDraft: true }));
}

export async function moveDraftsToOutbox(
  storage: KeyValueStore,
  outbox: Outbox,
  projectId: string,
): Promise<void> {
  const prefix = `${storagePaths.drafts(outbox.userId)}/${projectId}/`;
  for (const key of await listKeys(storage, prefix)) {
    const draft = await readJson(storage, key).catch(logRejection('draft.read'));
    await outbox.append(createDraftOperations(projectId, extractDraftContent(draft)));
    await storage.removeMany([key]);
  }
}

/**
 * Moves the drafts of a project that the user can no longer open to the outbox, and stores the
 * project's name with its operations, before the cache erases it.
 */
export async function preserveUnsentWork(
  storage: KeyValueStore,
  outbox: Outbox,
  project: { id: string; name: string | undefined },
): Promise<void> {
  await moveDraftsToOutbox(storage, outbox, project.id);
  if (!project.name) return;
  await outbox.mutate(operations =>
    updateOperations(
      operations,
      operations.filter(({ change }) => change.projectId === project.id),
      { projectName: project.name },
    ),
  );
}
