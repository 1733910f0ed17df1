import { permissions } from '../../../shared/api/generated/rules';
import type { Role } from '../../../shared/api/types';

export type Action = keyof typeof permissions;

/** The users that an item belongs to. */
export interface Ownership {
  ownerId?: string;
  assigneeId?: string | null;
  isAssignedToClients?: boolean;
}

export const roleLabels: Record<Role, string> = { pro: 'Pro', team: 'Team', client: 'Client' };

/** Whether `item` is assigned to `actor`, in person or as one of all clients. */
export function isAssignedTo(actor: { userId: string; role: Role }, item: Ownership): boolean {
  return item.isAssignedToClients ? actor.role === 'client' : item.assigneeId === actor.userId;
}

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
    (scope === 'assigned' && isAssignedTo(actor, item))
  );
}
