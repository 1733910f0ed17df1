import { z } from 'zod';

const refusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
  response: z.string(),
});

/** RFC 3463: a bad destination address, a domain that accepts no mail, or a closed mailbox. */
const RECIPIENT_STATUS_PATTERN = /^5\.(1\.([0-6]|10)|2\.[12])$/;
const UNKNOWN_MAILBOX_STATUS = '5.1.1';
const RECIPIENT_REPLY_CODES = [550, 551, 553];
/** Servers also use those codes for the sender's faults, which only the text then tells apart. */
const SENDER_FAULT_PATTERN = /relay|sender|authenticat|limit|sending quota|blocked|spam/i;

/**
 * Whether the SMTP server refused the recipient for good. Every other failure, including a 5xx
 * reply about a sending limit or relaying, can end without a change to the message.
 */
export function isRecipientRefusal(error: unknown): boolean {
  const refusal = refusalSchema.safeParse(error).data;
  if (!refusal) return false;
  const status = /^\d{3}[ -]#?(5\.\d+\.\d+)/.exec(refusal.response)?.[1];
  if (status === UNKNOWN_MAILBOX_STATUS) return true;
  const textWithoutAddresses = refusal.response.replace(/\S+@\S+/g, '');
  if (refusal.command === 'DATA' || SENDER_FAULT_PATTERN.test(textWithoutAddresses)) return false;
  return status
    ? RECIPIENT_STATUS_PATTERN.test(status)
    : RECIPIENT_REPLY_CODES.includes(refusal.responseCode);
}
