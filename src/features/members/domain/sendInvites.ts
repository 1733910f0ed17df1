import { ApiError, getUserMessage } from '../../../shared/api/errors';
import { logError } from '../../../shared/logging/logError';
import type { Invite } from './invites';

export interface InviteResults {
  sentInvites: Invite[];
  unsentAddresses: string[];
  /** The user's message of each failure. */
  messages: string[];
}

/** Sends in order. A refused address is skipped; any other failure, such as a limit, ends the run. */
export async function sendInvites(
  addresses: string[],
  sendInvite: (email: string) => Promise<Invite>,
): Promise<InviteResults> {
  const results: InviteResults = { sentInvites: [], unsentAddresses: [], messages: [] };
  for (const [index, email] of addresses.entries()) {
    try {
      results.sentInvites.push(await sendInvite(email));
    } catch (error) {
      logError('invite.send', error);
      const isAddressRefused = error instanceof ApiError && error.field === 'email';
      results.messages.push(getUserMessage(error));
      results.unsentAddresses.push(...(isAddressRefused ? [email] : addresses.slice(index)));
      if (!isAddressRefused) break;
    }
  }
  return results;
}
