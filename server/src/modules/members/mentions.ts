import { z } from 'zod';
import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';
import { idSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { canRead, type Visibility } from '../../policy.js';
import { findMember } from './access.js';

export const mentionedUserIdsSchema = z
  .array(idSchema)
  .max(limits.memberCount)
  .overwrite(userIds => [...new Set(userIds)]);

/** Throws 400 unless each user is a member who can read the item. `field` names the input. */
export function assertUsersCanRead(
  context: Context,
  { projectId, visibility }: { projectId: string; visibility: Visibility },
  field: 'mentionedUserIds' | 'assigneeId',
  userIds: string[],
): void {
  const verb = field === 'assigneeId' ? 'assigned to' : 'mentioned in';
  for (const userId of userIds) {
    const member = findMember(context, projectId, userId);
    if (!member) {
      throw createValidationError(
        field,
        `${field} names user "${userId}", who is not a member of project "${projectId}"`,
        `Only people in this project can be ${verb} this.`,
      );
    }
    if (!canRead(member.role, visibility)) {
      throw createValidationError(
        field,
        `${field} names client "${userId}", but visibility is "team"`,
        `A client can't be ${verb} a team-only item.`,
      );
    }
  }
}
