import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { showToast } from '../../../shared/ui';

export const ARCHIVING_EFFECT =
  'Everyone can still read the project, but no one can change it and reminders stop. You can unarchive it at any time.';

/** Returns a function that archives or unarchives a project. */
export function useArchiving(projectId: string) {
  const { api, puller } = useSync();
  return async function setArchived(archived: boolean): Promise<void> {
    const path = { id: projectId };
    await unwrapReply(api.PATCH('/projects/{id}', { params: { path }, body: { archived } }));
    await puller.handleProjectEvent(projectId, ['project']);
    showToast(archived ? 'Project archived' : 'Project unarchived');
  };
}
