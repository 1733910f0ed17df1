import type { TaskRow } from '../../database/tables/tasks.js';
import { canPerform } from '../../policy.js';
import type { Member } from '../members/access.js';
import type { TaskFields } from './schemas.js';

type FixState = Pick<TaskRow, 'fixNumber' | 'fixCommentId' | 'isToCheck'>;

/**
 * Returns the fix columns of a task after `member` applies `fields`. Each completion of a punch
 * item is a new fix, which waits for a check unless a Pro made it.
 */
export function resolveFixState(
  member: Member,
  fields: Pick<TaskFields, 'type' | 'status' | 'fixCommentId'>,
  previous?: TaskRow,
): FixState {
  const { type = previous?.type, status = previous?.status, fixCommentId = null } = fields;
  const fixNumber = previous?.fixNumber ?? 0;
  if (type !== 'punch' || status !== 'done') {
    return { fixNumber, fixCommentId: null, isToCheck: false };
  }
  if (previous?.status === 'done') {
    return { fixNumber, fixCommentId: previous.fixCommentId, isToCheck: previous.isToCheck };
  }
  return { fixNumber: fixNumber + 1, fixCommentId, isToCheck: !canPerform(member, 'reviewFix') };
}
