import { and, eq, inArray } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { posts, type PostRow } from '../../database/tables/posts.js';
import type { Write } from '../../database/write.js';
import { queueMail } from '../../mail/queue.js';
import { queuedMail } from '../../mail/tables.js';
import type { MailMessage } from '../../mail/transport.js';
import { renderMailBody, type Section } from '../../pages/layout.js';
import { getUser } from '../auth/users.js';
import { getProjectRow } from '../members/access.js';
import { findCompany } from '../members/company.js';
import { getItemUrl } from '../notifications/links.js';
import { getPreferences } from '../notifications/preferences.js';
import { canReceiveMail, recordReceivedMail } from '../notifications/recipientLimit.js';
import { findRow } from '../sync/rows.js';

/** Splits text at blank lines. A block's first line is its heading if it ends with a colon. */
function parseSections(text: string): Section[] {
  return text.split(/\n\s*\n/).map(block => {
    const [firstLine = '', ...lines] = block.split('\n').map(line => line.trim());
    return firstLine.endsWith(':') && lines.length > 0
      ? { heading: firstLine.slice(0, -1), paragraphs: lines }
      : { paragraphs: [firstLine, ...lines] };
  });
}

function composeWeeklyMail(write: Write, post: PostRow): Omit<MailMessage, 'to'> {
  const { projectId } = post;
  const project = getProjectRow(write, projectId);
  const files = post.mediaIds
    .flatMap(mediaId => findRow(write, 'media', mediaId) ?? [])
    .filter(
      file => file.projectId === projectId && file.isListed && file.visibility === 'everyone',
    );
  const photos = files.flatMap(({ id, kind, feedThumbnailKey }, index) =>
    kind === 'photo' && feedThumbnailKey
      ? {
          blobKey: feedThumbnailKey,
          fileName: `photo-${index + 1}.jpg`,
          mime: 'image/jpeg',
          contentId: id,
        }
      : [],
  );
  const date = DateTime.fromISO(post.performedAt, { zone: project.timeZone, locale: 'en-US' });
  const heading = `This week at ${project.name}`;
  const content = {
    company: findCompany(write, projectId),
    heading,
    paragraphs: [`From ${getUser(write, post.authorId).name} · ${date.toFormat('cccc, MMM d')}`],
    sections: parseSections(post.text),
    images: photos.map(({ contentId }, index) => ({ contentId, label: `Photo ${index + 1}` })),
    links: files
      .filter(file => file.kind === 'document')
      .map(file => ({
        label: file.fileName,
        url: getItemUrl(write.config, { projectId, refType: 'media', refId: file.id }),
      })),
    button: {
      label: 'Reply in Kingpost',
      url: getItemUrl(write.config, { projectId, refType: 'post', refId: post.id }),
    },
    footnote: 'Choose which e-mails you get in Kingpost, under Account.',
  };
  const body = renderMailBody(content);
  return { ...body, subject: heading, attachments: [...body.attachments, ...photos] };
}

/** E-mails the whole update to each client who has not turned off the `post` kind. */
export function queueWeeklyMail(write: Write, post: PostRow, clientIds: string[]): void {
  const message = composeWeeklyMail(write, post);
  for (const clientId of clientIds) {
    const client = getUser(write, clientId);
    if (!client.email || !getPreferences(write, clientId).post || !canReceiveMail(write, client))
      continue;
    queueMail(write, post.id, { ...message, to: client.email });
    recordReceivedMail(write, clientId);
  }
}

/** Removes the unsent updates of a project that are addressed to a user. */
export function cancelWeeklyMail(write: Write, projectId: string, userId: string): void {
  const { database } = write;
  const { email } = getUser(write, userId);
  const postIds = database
    .select({ id: posts.id })
    .from(posts)
    .where(eq(posts.projectId, projectId));
  const isUpdate = inArray(queuedMail.referenceId, postIds);
  if (email)
    database
      .delete(queuedMail)
      .where(and(eq(queuedMail.to, email), isUpdate))
      .run();
}
