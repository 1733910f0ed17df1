import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { createForbiddenError } from './http/errors.js';

export const roles = ['pro', 'team', 'client'] as const;
export type Role = (typeof roles)[number];

export const visibilities = ['everyone', 'team'] as const;
export type Visibility = (typeof visibilities)[number];

/** The groups of members that read the same rows. Pros belong to `team`. */
export const audiences = ['team', 'client'] as const;
export type Audience = (typeof audiences)[number];

interface Actor {
  userId: string;
  role: Role;
}

/** The users that an item belongs to. */
interface Ownership {
  ownerId?: string;
  assigneeId?: string | null;
  isAssignedToClients?: boolean;
}

type Scope = 'any' | 'own' | 'assigned' | 'none';

const permissions = {
  editText: { pro: 'own', team: 'own', client: 'own' },
  editTask: { pro: 'any', team: 'any', client: 'own' },
  assignTask: { pro: 'any', team: 'any', client: 'none' },
  /** Take an unassigned task, or give it up again. */
  assignSelf: { pro: 'any', team: 'any', client: 'own' },
  setOptionPrice: { pro: 'any', team: 'any', client: 'none' },
  writeChangeOrder: { pro: 'any', team: 'none', client: 'none' },
  answerChangeOrder: { pro: 'any', team: 'none', client: 'assigned' },
  setVisibility: { pro: 'any', team: 'own', client: 'none' },
  /** Show to everyone an item that a Pro hid, or that holds other people's team-only content. */
  widenLockedAudience: { pro: 'any', team: 'none', client: 'none' },
  changeTaskStatus: { pro: 'any', team: 'any', client: 'assigned' },
  approveSelection: { pro: 'any', team: 'assigned', client: 'assigned' },
  reviewFix: { pro: 'any', team: 'none', client: 'none' },
  reopenSelection: { pro: 'any', team: 'any', client: 'none' },
  /** Delete, restore, rename, relabel, add a version, copy and move. */
  manageItem: { pro: 'any', team: 'own', client: 'own' },
  correctSheet: { pro: 'any', team: 'none', client: 'none' },
  /** The phones and addresses of trades, and the site notes. */
  readContactDetails: { pro: 'any', team: 'any', client: 'none' },
  answerDates: { pro: 'assigned', team: 'assigned', client: 'assigned' },
  shareWithTrades: { pro: 'any', team: 'none', client: 'none' },
  readVersionHistory: { pro: 'any', team: 'any', client: 'none' },
  /** Settings, rooms, categories, archive, invites, roles, member removal and export. */
  manageProject: { pro: 'any', team: 'none', client: 'none' },
} as const satisfies Record<string, Record<Role, Scope>>;

/** Published in openapi.json, so that the app hides exactly what the server refuses. */
export const permissionTable: Record<Action, Record<Role, Scope>> = permissions;

type Action = keyof typeof permissions;

export function canRead(role: Role, visibility: Visibility): boolean {
  return role !== 'client' || visibility === 'everyone';
}

/** `canRead` as an SQL condition on the rows of `table`. `audience` can be a column of roles. */
export function matchReadable(
  audience: Audience | Placeholder | Column,
  table: { visibility: Column },
): SQL {
  return sql`(${audience} <> 'client' or ${table.visibility} = 'everyone')`;
}

export function getAudience(role: Role): Audience {
  return role === 'client' ? 'client' : 'team';
}

export function getRowAudiences(row: { isListed: boolean; visibility: Visibility }): Audience[] {
  return row.isListed ? audiences.filter(audience => canRead(audience, row.visibility)) : [];
}

export function isAssignedTo(actor: Actor, item: Ownership): boolean {
  return item.isAssignedToClients ? actor.role === 'client' : item.assigneeId === actor.userId;
}

export function canPerform(actor: Actor, action: Action, item: Ownership = {}): boolean {
  switch (permissionTable[action][actor.role]) {
    case 'any':
      return true;
    case 'own':
      return item.ownerId === actor.userId;
    case 'assigned':
      return isAssignedTo(actor, item);
    case 'none':
      return false;
  }
}

export function authorize(actor: Actor, action: Action, item?: Ownership): void {
  if (!canPerform(actor, action, item)) throw createForbiddenError(action, actor.role);
}

/** Authorizes the visibility of an item that `actor` creates. */
export function authorizeNewItem(actor: Actor, visibility: Visibility): void {
  if (visibility === 'team') authorize(actor, 'setVisibility', { ownerId: actor.userId });
}
