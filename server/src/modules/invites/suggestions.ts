import type { Context } from '../../context.js';
import type { Caller } from '../../http/route.js';
import { canPerform } from '../../policy.js';
import { listMembershipsOfUser, requireManager } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { getProjectName } from '../projects/names.js';
import type { InviteSuggestion } from './schemas.js';

/** Lists the non-members from the caller's other projects, each with their newest project. */
export function listInviteSuggestions(
  context: Context,
  caller: Caller,
  projectId: string,
): InviteSuggestion[] {
  requireManager(context, projectId, caller.userId);
  const seenUserIds = new Set(listMembers(context, projectId).map(member => member.userId));
  const suggestions: InviteSuggestion[] = [];
  for (const membership of listMembershipsOfUser(context, caller.userId)) {
    if (!canPerform(membership, 'manageProject')) continue;
    const projectName = getProjectName(context, membership.projectId);
    const members = listMembers(context, membership.projectId);
    for (const { userId, name, avatarUrl, email, role } of members) {
      if (seenUserIds.has(userId)) continue;
      seenUserIds.add(userId);
      suggestions.push({ userId, name, avatarUrl, email, role, projectName });
    }
  }
  return suggestions.sort((first, second) => first.name.localeCompare(second.name));
}
