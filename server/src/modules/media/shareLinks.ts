import { and, eq, gt } from 'drizzle-orm';
import { getTimestamp, HOUR_MS, type Context } from '../../context.js';
import { media, shareLinks, type MediaRow } from '../../database/tables/media.js';
import { runWrite } from '../../database/write.js';
import { createDeletedError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import type { PageContent } from '../../pages/layout.js';
import { canRead } from '../../policy.js';
import { generateToken, hashToken } from '../../tokens.js';
import { findMember } from '../members/access.js';
import { isRowDeleted, loadRowIncludingDeleted } from '../sync/access.js';
import type { ShareLink } from './schemas.js';

export const endedLinkPage: PageContent = {
  heading: 'This link has expired',
  paragraphs: ['Links to Kingpost files work for one hour. Ask the sender for a new one.'],
};

export function createShareLink(context: Context, caller: Caller, mediaId: string): ShareLink {
  return runWrite(context, caller, write => {
    const { row } = loadRowIncludingDeleted(write, caller.userId, 'media', mediaId);
    if (isRowDeleted(write, 'media', row)) throw createDeletedError('file', mediaId);
    const token = generateToken();
    const expiresAt = getTimestamp(write, HOUR_MS);
    write.database
      .insert(shareLinks)
      .values({ tokenHash: hashToken(token), mediaId, createdBy: caller.userId, expiresAt })
      .run();
    return { url: `${write.config.publicUrl}/share/${token}`, expiresAt };
  });
}

/** Returns the file of an unexpired link whose creator can still read it. */
export function findSharedFile(context: Context, token: string): MediaRow | undefined {
  const link = context.database
    .select({ file: media, createdBy: shareLinks.createdBy })
    .from(shareLinks)
    .innerJoin(media, eq(media.id, shareLinks.mediaId))
    .where(
      and(
        eq(shareLinks.tokenHash, hashToken(token)),
        gt(shareLinks.expiresAt, getTimestamp(context)),
      ),
    )
    .get();
  const creator = link && findMember(context, link.file.projectId, link.createdBy);
  return creator && canRead(creator.role, link.file.visibility) ? link.file : undefined;
}
