import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';

/** Returns a press handler that asks, then removes the user from the project. */
export function useLeaveProject(project: ProjectView): () => void {
  const navigation = useAppNavigation();
  const { api, outbox, puller, userId } = useSync();

  return withErrorToast(async () => {
    const proCount = project.members.filter(member => member.role === 'pro').length;
    if (project.role === 'pro' && proCount === 1) {
      await requestConfirmation({
        title: "You're the only Pro",
        message: 'A project needs at least one Pro. Make someone else a Pro under People first.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    const hasUnsentChanges = listUnsentChanges(outbox.operations).some(
      ({ operation }) => operation.change.projectId === project.id,
    );
    const isConfirmed = await requestConfirmation({
      title: `Leave ${project.name}?`,
      message: `Your posts stay, and your open tasks become unassigned. You'll need a new invite to come back.${hasUnsentChanges ? " Your unsent changes in this project won't be sent." : ''}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const path = { id: project.id, userId };
    await unwrapReply(api.DELETE('/projects/{id}/members/{userId}', { params: { path } }));
    navigation.popTo('Tabs');
    showToast(`You left ${project.name}`);
    await puller.pullProjectList();
  });
}
