import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { useProjectList, useRestoreProject } from '../../projects';
import { useServerList } from './useServerList';

export function useDeletedProjectsScreen() {
  const { api } = useSync();
  // Each deletion and restore changes the number of listed projects.
  const projectCount = useProjectList().value?.length;
  const list = useServerList(
    queryKeys.userResource('deletedProjects'),
    () => unwrapReply(api.GET('/deleted-projects')),
    projectCount,
  );
  return { ...list, restoreProject: useRestoreProject() };
}
