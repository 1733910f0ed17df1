import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { contacts, jobTokens } from '../../database/tables/contacts.js';
import type { Write } from '../../database/write.js';
import { cancelMail } from '../../mail/queue.js';
import { generateToken, hashToken } from '../../tokens.js';
import { listContacts } from '../members/contacts.js';

type JobTokenValues = Pick<typeof jobTokens.$inferInsert, 'contactId' | 'channel' | 'createdBy'>;

/** Stores a new token of the contact and returns its link. */
export function issueJobUrl(write: Write, values: JobTokenValues): string {
  const token = generateToken();
  write.database
    .insert(jobTokens)
    .values({ ...values, tokenHash: hashToken(token), createdAt: write.now })
    .run();
  return `${write.config.publicUrl}/job/${token}`;
}

/** An invitee has the id of its invite, which is the reference of the invite's own e-mail. */
export function getContactMailReference(contactId: string): string {
  return `contact:${contactId}`;
}

function revokeTokens({ database }: Write, ...conditions: (SQL | undefined)[]): string[] {
  return database
    .update(jobTokens)
    .set({ isRevoked: true })
    .where(and(eq(jobTokens.isRevoked, false), ...conditions))
    .returning()
    .all()
    .map(token => token.contactId);
}

function clearLinkTimes({ database }: Write, contactIds: string[]): void {
  database
    .update(contacts)
    .set({ linkIssuedAt: null })
    .where(inArray(contacts.id, contactIds))
    .run();
}

/** Ends a contact's job links, or only the mailed ones, and the unsent e-mail that holds one. */
export function revokeJobTokens(write: Write, contactId: string, scope: 'all' | 'mailed'): void {
  const isInScope = scope === 'mailed' ? eq(jobTokens.channel, 'email') : undefined;
  revokeTokens(write, eq(jobTokens.contactId, contactId), isInScope);
  if (scope === 'all') clearLinkTimes(write, [contactId]);
  cancelMail(write, getContactMailReference(contactId));
}

export function revokeJobTokensOfProject(write: Write, projectId: string): void {
  for (const { id } of listContacts(write, projectId)) revokeJobTokens(write, id, 'all');
}

/** Ends the links that a former Pro shared, because that person has seen their tokens. */
export function revokeJobTokensOfIssuer(write: Write, projectId: string, issuerId: string): void {
  const contactIds = listContacts(write, projectId).map(contact => contact.id);
  const revokedContactIds = revokeTokens(
    write,
    inArray(jobTokens.contactId, contactIds),
    eq(jobTokens.createdBy, issuerId),
    eq(jobTokens.channel, 'share'),
  );
  clearLinkTimes(write, revokedContactIds);
}
