import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';

/** Returns a press handler that restores a deleted project. */
export function useRestoreProject() {
  const { api, puller } = useSync();
  return withErrorToast(async ({ id, name }: { id: string; name: string }) => {
    await unwrapReply(api.POST('/projects/{id}/restore', { params: { path: { id } } }));
    await puller.pullProjectList();
    showToast(`${name} is back in Projects`);
  });
}
