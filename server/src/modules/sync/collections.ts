import { canRead, type Role, type Visibility } from '../../policy.js';

export const collections = ['posts', 'tasks', 'comments', 'media'] as const;
export type Collection = (typeof collections)[number];

/** The groups of members that read the same rows. Pros belong to `team`. */
export const audiences = ['team', 'client'] as const;
export type Audience = (typeof audiences)[number];

export function getAudience(role: Role): Audience {
  return role === 'client' ? 'client' : 'team';
}

export function getRowAudiences(row: { isListed: boolean; visibility: Visibility }): Audience[] {
  return row.isListed ? audiences.filter(audience => canRead(audience, row.visibility)) : [];
}
