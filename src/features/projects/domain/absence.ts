import type { Role } from '../../../shared/api/types';

/** Says why an item is gone. A client's phone cannot tell a deleted item from a team-only one. */
export function getAbsenceText(role: Role | undefined) {
  return role === 'pro' || role === 'team'
    ? { title: 'This item was deleted', message: 'Someone removed it from this project.' }
    : {
        title: 'This item is no longer available',
        message: 'Someone removed it, or it is no longer shared with you.',
      };
}
