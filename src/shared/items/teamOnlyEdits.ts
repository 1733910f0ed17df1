import type { Visibility } from '../api/types';
import { listKeys, readJson } from '../ports/keyValueStore';
import type { CoreServices } from '../ports/services';
import { extractDraftContent } from '../sync/draftContent';
import { storagePaths } from '../sync/keys';
import type { StoredEdit } from './useEditDraft';

type Edit = StoredEdit<{ visibility: Visibility }>;

function isTeamOnlyEdit({ base, visibility }: Edit): boolean {
  return base !== undefined && [base.visibility, visibility].includes('team');
}

/** Erases the drafts of edits that hold team-only text, with their files. */
export async function eraseTeamOnlyEdits(
  { storage, files }: Pick<CoreServices, 'storage' | 'files'>,
  userId: string,
  projectId: string,
): Promise<void> {
  for (const key of await listKeys(storage, `${storagePaths.drafts(userId)}/${projectId}/`)) {
    const draft = await readJson<{ value: Edit }>(storage, key);
    if (!draft || !isTeamOnlyEdit(draft.value)) continue;
    await storage.removeMany([key]);
    for (const file of extractDraftContent(draft).files) await files.remove(file.path);
  }
}
