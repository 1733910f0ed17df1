import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { issueJobUrl, revokeJobTokens } from '../contacts/jobTokens.js';
import { deleteContactNotices, updateContactRow } from '../contacts/rows.js';
import { requireManagedContact } from '../contacts/service.js';
import { assertNotArchived } from '../members/access.js';

/** Issues a contact's job link, and ends the earlier ones. */
export function createJobLink(context: Context, caller: Caller, contactId: string) {
  return runWrite(context, caller, write => {
    const { contact, member } = requireManagedContact(write, caller, contactId);
    assertNotArchived(member);
    if (contact.isInvitee) {
      throw createConflictError(
        'contact_invited',
        `Contact "${contactId}" only represents an invite`,
        'This person is invited to the app. Add them as a trade to send a job link.',
      );
    }
    revokeJobTokens(write, contactId, 'all');
    updateContactRow(write, contact, { linkIssuedAt: write.now, isLinkRevoked: false });
    return { url: issueJobUrl(write, { contactId, channel: 'share', createdBy: caller.userId }) };
  });
}

/** Ends a contact's job links and e-mails until the next link is issued. */
export function revokeJobLink(context: Context, caller: Caller, contactId: string): void {
  runWrite(context, caller, write => {
    const { contact } = requireManagedContact(write, caller, contactId);
    revokeJobTokens(write, contactId, 'all');
    deleteContactNotices(write, contactId);
    updateContactRow(write, contact, { isLinkRevoked: true });
  });
}
