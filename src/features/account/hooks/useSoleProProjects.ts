import { useQuery } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import type { Member, Schemas } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';

export type SoleProProject = Schemas['SoleProProject'];

/** The projects that block account deletion, and the two ways to resolve each. */
export function useSoleProProjects() {
  const { api } = useSync();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.userResource('soleProProjects'),
    queryFn: () => unwrapReply(api.GET('/me/sole-pro-projects')),
    gcTime: 0,
  });
  const refresh = () => void refetch();

  const transferRole = withErrorToast(async (project: SoleProProject, member: Member) => {
    const isConfirmed = await requestConfirmation({
      title: `Make ${member.name} a Pro?`,
      message: `They'll run ${project.name}: its people, its settings and everything in it, including team-only items.`,
      confirmLabel: 'Make Pro',
    });
    if (!isConfirmed) return;
    await unwrapReply(
      api.PATCH('/projects/{id}/members/{userId}', {
        params: { path: { id: project.id, userId: member.userId } },
        body: { role: 'pro' },
      }),
    ).finally(refresh);
    showToast(`${member.name} is now a Pro`);
  });

  const archiveProject = withErrorToast(async (project: SoleProProject) => {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${project.name}?`,
      message:
        'Its members can still read it, but not change it. Once your account is deleted, no one can unarchive it.',
      confirmLabel: 'Archive project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapReply(
      api.PATCH('/projects/{id}', {
        params: { path: { id: project.id } },
        body: { archived: true },
      }),
    ).finally(refresh);
    showToast('Project archived');
  });

  return { projects: data?.items, error, refresh, transferRole, archiveProject };
}
