import type { TaskRow } from '../../../database/tables/tasks.js';
import { markup, type Markup } from '../../../pages/markup.js';
import { findCompany } from '../../members/company.js';
import { hasDates } from '../../notifications/taskDates.js';
import { listJobTasks, listSharedFiles } from '../access.js';
import { getFirstName } from '../builder.js';
import { formatDay } from '../../notifications/dateText.js';
import { renderIcon } from './icons.js';
import {
  renderBackLink,
  renderDocument,
  renderFileRow,
  renderNotice,
  type JobView,
  type PageNotice,
} from './parts.js';
import { renderTaskCard } from './taskCard.js';

/** With the styles and the other sections, a page stays under 30 KB. */
const MAX_CARD_BYTES = 16_000;
const LISTED_FILE_COUNT = 6;
const LISTED_DONE_COUNT = 5;

interface CardPage {
  tasks: TaskRow[];
  cards: Markup[];
  byteCount: number;
}

/** Splits the cards into pages of at most `MAX_CARD_BYTES`. A larger card gets a page to itself. */
function paginateCards(view: JobView, tasks: TaskRow[]): CardPage[] {
  const pages: CardPage[] = [];
  for (const task of tasks) {
    const card = renderTaskCard(view, task);
    const byteCount = Buffer.byteLength(card.html);
    const page = pages.at(-1);
    if (page && page.byteCount + byteCount <= MAX_CARD_BYTES) {
      page.tasks.push(task);
      page.cards.push(card);
      page.byteCount += byteCount;
    } else {
      pages.push({ tasks: [task], cards: [card], byteCount });
    }
  }
  return pages;
}

/** Returns the address of the page that holds a task, scrolled to its card. */
export function getCardUrl(jobPath: string, { number }: TaskRow): string {
  return `${jobPath}?task=${number}#task-${number}`;
}

/** Keeps the digits before any extension, and a leading plus sign. */
function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[\p{L}#].*/u, '').replace(/[^\d+]/g, '')}`;
}

function renderCompany({ context, project, path }: JobView) {
  const company = findCompany(context, project.id);
  const logo = company?.logoKey && markup`<img alt="" src="${path}/logo">`;
  return company && markup`<div class="company">${logo}<b>${company.name}</b></div>`;
}

function renderHeader(view: JobView): Markup {
  const { project, contact, builder } = view;
  const recipient = [getFirstName(contact.name), contact.trade].filter(Boolean).join(', ');
  const { siteLabel } = project;
  const mapQuery = new URLSearchParams({ api: '1', query: siteLabel ?? '' }).toString();
  return markup`<header>${renderCompany(view)}<small>${builder.name} · for ${recipient}</small><h1>${project.name}</h1><div class="actions">
${siteLabel && markup`<a class="button" rel="noreferrer" href="https://www.google.com/maps/search/?${mapQuery}">${renderIcon('pin')}${siteLabel}</a>`}
${builder.phone && markup`<a class="button" href="${getPhoneUrl(builder.phone)}" title="${builder.phone}">${renderIcon('phone')}Call ${builder.firstName}</a>`}
</div></header>`;
}

function renderOpenTasks(view: JobView, tasks: TaskRow[], taskNumber: number | undefined): Markup {
  if (tasks.length === 0) {
    return markup`<h2>Your work</h2><div class="card"><div><h3>Nothing to do right now</h3><small>When ${view.builder.firstName} gives you work on this job, it shows here. Keep this link.</small></div></div>`;
  }
  const pages = paginateCards(view, tasks);
  const hasTask = (page: CardPage) => page.tasks.some(task => task.number === taskNumber);
  const index = Math.max(0, pages.findIndex(hasTask));
  const renderPageLink = (page: CardPage | undefined, label: string) =>
    page &&
    markup`<a class="button" href="${view.path}?task=${page.tasks[0]!.number}">${label}</a>`;
  return markup`<h2>Your work · ${tasks.length}</h2>${pages[index]!.cards}
<nav class="actions">${renderPageLink(pages[index - 1], 'Earlier work')}${renderPageLink(pages[index + 1], 'Later work')}</nav>`;
}

function renderSharedFiles(view: JobView) {
  const files = listSharedFiles(view.context, view);
  const rows = files.slice(0, LISTED_FILE_COUNT).map(file => renderFileRow(view, file));
  const listLink =
    files.length > rows.length &&
    markup`<a class="button link" href="${view.path}/files">All ${files.length} files</a>`;
  return (
    files.length > 0 &&
    markup`<h2>Plans and files</h2><div class="card list">${rows}</div>${listLink}`
  );
}

function renderDoneTasks({ project }: JobView, tasks: TaskRow[]) {
  const rows = tasks
    .toSorted((first, second) => second.completedAt!.localeCompare(first.completedAt!))
    .slice(0, LISTED_DONE_COUNT)
    .map(
      task =>
        markup`<div class="row"><span class="tile success">${renderIcon('check')}</span><div><b>${task.title}</b><small>Done ${formatDay(task.completedAt!, project.timeZone)}</small></div></div>`,
    );
  return (
    rows.length > 0 && markup`<h2>Done · ${tasks.length}</h2><div class="card list">${rows}</div>`
  );
}

/** Calendar apps subscribe to a `webcal:` address, where they would import an `https:` one once. */
function renderCalendarLink({ context, path }: JobView): Markup {
  const { host } = new URL(context.config.publicUrl);
  return markup`<a class="button link" href="webcal://${host}${path}/calendar.ics">${renderIcon('calendar')}Add these dates to my calendar</a>
<small>Nothing happens? <a href="${path}/calendar.ics"><u>Download the dates</u></a></small>`;
}

function renderMailLink({ contact, path }: JobView) {
  const label = contact.isMailStopped ? 'Get e-mails again' : 'Stop e-mails';
  return contact.email && markup`<a class="button link" href="${path}/e-mails">${label}</a>`;
}

export function renderJobPage(
  view: JobView,
  { taskNumber, notice }: { taskNumber?: number; notice?: PageNotice } = {},
): string {
  const tasks = listJobTasks(view.context, view);
  const openTasks = tasks.filter(task => task.status !== 'done');
  const doneTasks = tasks.filter(task => task.status === 'done');
  return renderDocument(
    `Your work on ${view.project.name}`,
    markup`${renderHeader(view)}<main>${renderNotice(notice)}${renderOpenTasks(view, openTasks, taskNumber)}${renderSharedFiles(view)}${renderDoneTasks(view, doneTasks)}</main>
<footer>${openTasks.some(hasDates) && renderCalendarLink(view)}</footer>
<footer><small>This link is just for you, and always shows the latest. Sent with Kingpost.</small>${renderMailLink(view)}</footer>`,
  );
}

export function renderFileListPage(view: JobView): string {
  const rows = listSharedFiles(view.context, view).map(file => renderFileRow(view, file));
  return renderDocument(
    `Plans and files of ${view.project.name}`,
    markup`${renderBackLink(view.path)}<main><h1>${view.project.name}</h1><h2>Plans and files · ${rows.length}</h2>${rows.length > 0 && markup`<div class="card list">${rows}</div>`}</main>`,
  );
}
