import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { LabelKind } from '../domain/labels';
import type { ProjectView } from '../domain/projectView';
import { useLeaveProject } from './useLeaveProject';

export function useProjectSettingsScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const projectId = project.id;

  async function setArchived(archived: boolean) {
    const path = { id: projectId };
    await unwrapReply(api.PATCH('/projects/{id}', { params: { path }, body: { archived } }));
    await puller.handleProjectEvent(projectId, ['project']);
    showToast(archived ? 'Project archived' : 'Project unarchived');
  }

  async function archiveProject() {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${project.name}?`,
      message:
        'Everyone can still read it, but no one can change it and reminders stop. You can unarchive it at any time.',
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
    openExport: () => navigation.navigate('Export', { projectId }),
  };
}
