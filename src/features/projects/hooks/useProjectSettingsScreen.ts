import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection } from '../../../shared/sync/hooks';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';
import type { LabelKind } from '../domain/labels';
import { groupOpenItems } from '../domain/openItems';
import type { ProjectView } from '../domain/projectView';
import { ARCHIVING_EFFECT, useArchiving } from './useArchiving';
import { useLeaveProject } from './useLeaveProject';

export function useProjectSettingsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const setArchived = useArchiving(projectId);
  const tasks = useCollection(projectId, 'tasks');

  async function archiveProject() {
    if (tasks.isLoading || groupOpenItems(tasks.rows).length > 0)
      return navigation.navigate('ArchiveProject', { projectId });
    const isConfirmed = await requestConfirmation({
      title: `Archive ${project.name}?`,
      message: ARCHIVING_EFFECT,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) await setArchived(true);
  }

  return {
    archive: withErrorToast(archiveProject),
    unarchive: withErrorToast(() => setArchived(false)),
    leave: useLeaveProject(project),
    openDetails: () => navigation.navigate('EditProject', { projectId }),
    openWorkingDays: () => navigation.navigate('WorkingDays', { projectId }),
    openLabels: (kind: LabelKind) => navigation.navigate('Labels', { projectId, kind }),
    openRecentlyDeleted: () => navigation.navigate('RecentlyDeleted', { projectId }),
    openDeletion: () => navigation.navigate('DeleteProject', { projectId }),
    openChangeOrders: () => navigation.navigate('ChangeOrders', { projectId }),
    openClientPacket: () => navigation.navigate('Export', { projectId, audience: 'client' }),
    openExport: () => navigation.navigate('Export', { projectId }),
  };
}
