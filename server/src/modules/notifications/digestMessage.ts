import { isDeepStrictEqual } from 'node:util';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import type { MailMessage } from '../../mail/transport.js';
import { renderMailBody } from '../../pages/layout.js';
import { getProjectRow } from '../members/access.js';
import { findCompany } from '../members/company.js';
import { findRow } from '../sync/rows.js';
import { formatDates, formatShortDates } from './dateText.js';
import { getItemUrl } from './links.js';
import type { Notification } from './schemas.js';
import { hasDates } from './taskDates.js';

const MAX_LISTED_COUNT = 20;

function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the link to a notification's item, and then one to each task of a group. */
function listLinks(context: Context, notification: Notification) {
  const { projectId, refType, refId, text, tasks = [], createdAt } = notification;
  const { name, siteLabel, timeZone } = getProjectRow(context, projectId);
  const url = getItemUrl(context.config, notification);
  if (tasks.length > 1) {
    const taskLinks = tasks.map(({ id, title, dates, oldDates }) => ({
      label: title,
      detail: joinDetails([
        formatDates(dates),
        oldDates && hasDates(oldDates) ? `was ${formatShortDates(oldDates)}` : null,
      ]),
      url: getItemUrl(context.config, { ...notification, refId: id }),
    }));
    return [{ label: text, detail: joinDetails([name, siteLabel]), url }, ...taskLinks];
  }
  const task = refType === 'task' ? findRow(context, 'tasks', refId) : undefined;
  const sentAt = DateTime.fromISO(createdAt, { zone: timeZone, locale: 'en-US' });
  const details = task
    ? [formatDates(task), name, siteLabel]
    : [name, sentAt.toFormat("MMM d 'at' h:mm a")];
  return [{ label: text, detail: joinDetails(details), url }];
}

/** An e-mail about the projects of several companies is led by none of them. */
function findSharedCompany(context: Context, items: Notification[]) {
  const projectIds = [...new Set(items.map(item => item.projectId))];
  const [company, ...others] = projectIds.map(projectId => findCompany(context, projectId));
  return others.every(other => isDeepStrictEqual(other, company)) ? company : undefined;
}

export function composeDigest(context: Context, to: string, items: Notification[]): MailMessage {
  const heading = items.length === 1 ? 'You have an update' : `You have ${items.length} updates`;
  const content = {
    company: findSharedCompany(context, items),
    heading,
    paragraphs:
      items.length > MAX_LISTED_COUNT
        ? [`These are the latest ${MAX_LISTED_COUNT}. The rest are in your Inbox.`]
        : [],
    links: items.slice(0, MAX_LISTED_COUNT).flatMap(item => listLinks(context, item)),
    footnote: 'Choose which e-mails you get in Kingpost, under Account.',
  };
  const subject = items.length === 1 ? items[0]!.text : `${heading} in Kingpost`;
  return { to, subject, ...renderMailBody(content) };
}
