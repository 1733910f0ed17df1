import { and, eq, inArray, isNull, or, sum, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { contacts } from '../../database/tables/contacts.js';
import { media, mediaVersions } from '../../database/tables/media.js';
import { HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { getUser } from '../auth/users.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Adds up the versions that the user or their contacts uploaded or copied, also deleted ones. */
function sumStoredBytes({ database }: Context, userId: string): number {
  const sumBytes = (table: typeof media | typeof mediaVersions, condition: SQL | undefined) =>
    Number(
      database
        .select({ byteCount: sum(table.sizeBytes) })
        .from(table)
        .where(condition)
        .get()?.byteCount,
    );
  const contactIds = database
    .select({ id: contacts.id })
    .from(contacts)
    .where(eq(contacts.managedBy, userId));
  const isUploader = or(eq(media.uploaderId, userId), inArray(media.uploaderId, contactIds));
  const isFirstVersion = and(isUploader, isNull(media.revisedBy));
  return (
    sumBytes(media, or(isFirstVersion, eq(media.revisedBy, userId))) +
    sumBytes(mediaVersions, eq(mediaVersions.uploaderId, userId))
  );
}

/** Throws 403 if `addedBytes` would take the user past their storage limit. */
export function assertStorageAvailable(context: Context, userId: string, addedBytes: number): void {
  const { storageLimitMegabytes = Infinity } = context.config;
  const limitMegabytes = getUser(context, userId).isEmailConfirmed
    ? storageLimitMegabytes
    : Math.min(storageLimitMegabytes, limits.unconfirmedStorageMegabytes);
  if (limitMegabytes === Infinity) return;
  const storedBytes = sumStoredBytes(context, userId);
  if (storedBytes + addedBytes <= limitMegabytes * BYTES_PER_MEGABYTE) return;
  const limitText = `${limitMegabytes.toLocaleString('en-US')} MB`;
  throw new HttpError(403, {
    code: 'storage_limit',
    message: `User "${userId}" stores ${storedBytes} bytes, and ${addedBytes} more exceed ${limitText}`,
    userMessage:
      limitMegabytes < storageLimitMegabytes
        ? `You can store ${limitText} until you confirm your e-mail. Open the link that we sent, or get a new one in Account.`
        : `Your files have reached this server's limit of ${limitText} a person. Ask whoever runs Kingpost for you to raise it.`,
  });
}
