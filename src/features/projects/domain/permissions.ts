import { permissions } from '../../../shared/api/generated/rules';
import type { Role } from '../../../shared/api/types';

export type Action = keyof typeof permissions;

/** The users that an item belongs to. */
export interface Ownership {
  ownerId?: string;
  assigneeId?: string | null;
}

export const roleLabels: Record<Role, string> = { pro: 'Pro', team: 'Team', client: 'Client' };

/** Evaluates the server's permission table, to hide the controls that it would refuse. */
export function isPermitted(
  actor: { userId: string; role: Role },
  action: Action,
  item: Ownership = {},
): boolean {
  const scope = permissions[action][actor.role];
  return (
    scope === 'any' ||
    (scope === 'own' && item.ownerId === actor.userId) ||
    (scope === 'assigned' && item.assigneeId === actor.userId)
  );
}
