import { unwrapReply } from '../../../shared/api/client';
import type { Member, Role } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { useLeaveProject, type ProjectView } from '../../projects';
import { formatRemoval, formatRoleChange, roleTexts } from '../domain/roles';

export function useMemberActions(project: ProjectView) {
  const { api, puller, userId } = useSync();
  const getParams = (member: Member) => ({ path: { id: project.id, userId: member.userId } });

  async function changeRole(member: Member, role: Role) {
    const isSelf = member.userId === userId;
    const { phrase } = roleTexts[role];
    const isConfirmed = await requestConfirmation({
      title: isSelf ? `Become ${phrase}?` : `Make ${member.name} ${phrase}?`,
      message: formatRoleChange(member.role, role, isSelf),
      confirmLabel: 'Change role',
    });
    if (!isConfirmed) return;
    await unwrapReply(
      api.PATCH('/projects/{id}/members/{userId}', { params: getParams(member), body: { role } }),
    );
    showToast(isSelf ? `You are now ${phrase}` : `${member.name} is now ${phrase}`);
    await puller.handleProjectEvent(project.id);
  }

  async function removeMember(member: Member) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.name}?`,
      message: formatRemoval(member.role),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapReply(api.DELETE('/projects/{id}/members/{userId}', { params: getParams(member) }));
    showToast(`Removed ${member.name}`);
    await puller.handleProjectEvent(project.id);
  }

  return {
    changeRole: withErrorToast(changeRole),
    removeMember: withErrorToast(removeMember),
    leaveProject: useLeaveProject(project),
  };
}
