import { createConflictError, HttpError } from '../../http/errors.js';
import { canPerform, type Visibility } from '../../policy.js';
import type { Member } from '../members/access.js';

interface Audience {
  id: string;
  visibility: Visibility;
  isAudienceLocked: boolean;
}

interface AudienceInput {
  visibility?: Visibility;
  base?: { visibility?: Visibility };
}

/**
 * Throws 409 when the author wrote for the team and `item` is now shown to everyone. An input that
 * sets `visibility` chooses its own audience.
 */
export function assertAudienceNotWidened(
  item: Pick<Audience, 'id' | 'visibility'>,
  { base, visibility }: AudienceInput,
): void {
  if (!visibility && base?.visibility === 'team' && item.visibility === 'everyone') {
    throw createConflictError(
      'audience_widened',
      `base.visibility is "team", but the visibility of "${item.id}" is "everyone"`,
      'You wrote this for the team, but everyone would see it now. Review it before you send it.',
    );
  }
}

interface AudienceChange {
  visibility?: Visibility;
  /** True when the write adds content of someone other than the item's owner. */
  hasForeignContent?: boolean;
}

/**
 * Returns `isAudienceLocked` after a write by `member`. A team-only item locks when a Pro hides it
 * or someone other than its owner writes in it. Throws 403 when `member` may not widen it.
 */
export function resolveAudienceLock(
  member: Member,
  item: Audience,
  { visibility, hasForeignContent = false }: AudienceChange,
): boolean {
  const isLockHolder = canPerform(member, 'widenLockedAudience');
  if ((visibility ?? item.visibility) === 'team') {
    return item.isAudienceLocked || hasForeignContent || (isLockHolder && visibility === 'team');
  }
  if (item.isAudienceLocked && !isLockHolder) {
    throw new HttpError(403, {
      code: 'audience_locked',
      message: `Role "${member.role}" cannot set visibility to "everyone" on "${item.id}", whose isAudienceLocked is true`,
      userMessage:
        'Only a Pro can show this to everyone, because a Pro hid it or other people wrote in it for the team.',
    });
  }
  return false;
}
