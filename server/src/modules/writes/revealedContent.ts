import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { comments } from '../../database/tables/comments.js';
import { media } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { idSchema } from '../../http/fields.js';
import type { Visibility } from '../../policy.js';

export const revealedContentSchema = z
  .object({
    texts: z
      .array(z.string())
      .describe("The item's text, title, notes, tags, options and captions"),
    comments: z.array(z.object({ id: idSchema, editedAt: z.string().nullable() })),
    files: z.array(z.object({ id: idSchema, fileName: z.string(), versionNumber: z.int() })),
  })
  .meta({
    id: 'RevealedContent',
    description: 'What the author saw of a team-only item when they showed it to everyone',
  });

type RevealedContent = z.infer<typeof revealedContentSchema>;

interface WideningInput {
  visibility?: Visibility;
  base?: { revealed?: RevealedContent };
}

function hasUnseenComment({ database, actorId }: Write, itemId: string, seen: RevealedContent) {
  const editTimes = new Map(seen.comments.map(({ id, editedAt }) => [id, editedAt]));
  return database
    .select({ id: comments.id, editedAt: comments.editedAt })
    .from(comments)
    .where(
      and(
        eq(comments.parentId, itemId),
        eq(comments.isListed, true),
        ne(comments.authorId, actorId!),
      ),
    )
    .all()
    .some(({ id, editedAt }) => editTimes.get(id) !== editedAt);
}

/** Examines the item if it is a file, and the attachments of the item and of its comments. */
function hasUnseenFile({ database }: Write, itemId: string, seen: RevealedContent) {
  const seenFiles = new Map(seen.files.map(file => [file.id, file]));
  const commentIds = database
    .select({ id: comments.id })
    .from(comments)
    .where(eq(comments.parentId, itemId));
  return database
    .select()
    .from(media)
    .where(
      or(eq(media.id, itemId), eq(media.parentId, itemId), inArray(media.parentId, commentIds)),
    )
    .all()
    .filter(file => file.isListed)
    .some(({ id, fileName, versionNumber, caption }) => {
      if (caption && !seen.texts.includes(caption)) return true;
      const seenFile = seenFiles.get(id);
      return seenFile?.fileName !== fileName || seenFile.versionNumber < versionNumber;
    });
}

/**
 * Throws 409 when `input` shows `item` to everyone, and something that its author did not see was
 * written in it for the team. `texts` are the item's stored texts.
 */
export function assertRevealedContentSeen(
  write: Write,
  item: { id: string; visibility: Visibility },
  texts: (string | null)[],
  { visibility, base }: WideningInput,
): void {
  const seen = base?.revealed;
  if (!seen || item.visibility !== 'team' || visibility !== 'everyone') return;
  if (
    texts.some(text => text && !seen.texts.includes(text)) ||
    hasUnseenComment(write, item.id, seen) ||
    hasUnseenFile(write, item.id, seen)
  ) {
    throw createConflictError(
      'content_unseen',
      `"${item.id}" has team-only content that base.revealed does not list`,
      'Someone added to this for the team after you chose to show it. Read it before everyone does.',
    );
  }
}
