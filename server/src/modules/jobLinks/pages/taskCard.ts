import type { MediaRow } from '../../../database/tables/media.js';
import type { TaskDates, TaskRow } from '../../../database/tables/tasks.js';
import { markup, type Markup } from '../../../pages/markup.js';
import { listLabels } from '../../labels/rows.js';
import { hasDates } from '../../notifications/taskDates.js';
import { findJobSpot, listTaskFiles } from '../access.js';
import { formatDates, formatShortDates } from '../../notifications/dateText.js';
import { renderIcon } from './icons.js';
import { getFilePath, renderFileRow, renderThumbnail, type JobView } from './parts.js';

const PHOTO_SIZE = 72;

export function getTaskPath({ path }: JobView, task: TaskRow): string {
  return `${path}/tasks/${task.id}`;
}

/** The dates that an answer refers to. The server refuses the answer if they have changed. */
export function renderDateFields({ startDate, dueDate, dueTime }: TaskDates): Markup[] {
  return Object.entries({ startDate, dueDate, dueTime }).flatMap(([name, value]) =>
    value ? markup`<input type="hidden" name="${name}" value="${value}">` : [],
  );
}

function renderPill({ confirmation, movedFrom }: TaskRow) {
  if (movedFrom) return markup`<span class="pill warning">Moved</span>`;
  if (!confirmation) return undefined;
  return confirmation.answer === 'confirmed'
    ? markup`<span class="pill success">Confirmed</span>`
    : markup`<span class="pill danger">Can’t make it</span>`;
}

export function renderDates(task: TaskRow): Markup {
  const { movedFrom } = task;
  const earlierDates = movedFrom && markup` <s>${formatShortDates(movedFrom)}</s>`;
  return markup`<p><b>${formatDates(task)}</b>${earlierDates}</p>`;
}

function renderSendBack({ review, fixNumber }: TaskRow) {
  if (review?.result !== 'sent_back' || review.fixNumber !== fixNumber) return undefined;
  return markup`<p class="notice danger">Sent back${review.note && `: ${review.note}`}</p>`;
}

function renderDetails({ context, project }: JobView, task: TaskRow) {
  const room = listLabels(context, project.id, 'room').find(({ id }) => id === task.roomId);
  const details = [task.type === 'punch' && `Punch #${task.number}`, room?.name].filter(Boolean);
  return details.length > 0 && markup`<small>${details.join(' · ')}</small>`;
}

function renderPhoto(view: JobView, photo: MediaRow, index: number): Markup {
  const thumbnail = renderThumbnail(view, photo, PHOTO_SIZE, `Photo ${index + 1}`);
  return markup`<a href="${getFilePath(view, photo)}">${thumbnail}</a>`;
}

function renderSpot(view: JobView, task: TaskRow) {
  const spot = findJobSpot(view.context, task);
  if (!spot) return undefined;
  const { sheet, pin } = spot;
  // A moved pin or a new version must not show the browser's cached picture.
  const version = [sheet.versionNumber, sheet.pageNumber, pin.x.toFixed(3), pin.y.toFixed(3)].join(
    '-',
  );
  return markup`<div class="spot"><img src="${getTaskPath(view, task)}/spot?version=${version}" width="600" height="400" alt="The spot on the plan" loading="lazy"><small>${spot.label}</small></div>`;
}

/** Asks for an answer first. Once there is one, finishing the work is the main action. */
function renderActions(view: JobView, task: TaskRow): Markup {
  const taskPath = getTaskPath(view, task);
  const answer = task.confirmation?.answer;
  const isAnswerAwaited = hasDates(task) && answer !== 'confirmed';
  const doneLink = markup`<a class="button${isAnswerAwaited && ' link'}" href="${taskPath}/completion">${renderIcon('camera')}Done, add a photo</a>`;
  if (!hasDates(task)) return doneLink;
  const declineLink = markup`<a class="button${answer === 'confirmed' && ' link'}" href="${taskPath}/decline">${answer === 'declined' ? 'Change note' : 'Can’t make it'}</a>`;
  if (answer === 'confirmed') return markup`${doneLink}${declineLink}`;
  return markup`<div class="actions"><form method="post" action="${taskPath}/confirm">${renderDateFields(task)}<button class="button primary">${renderIcon('check')}Confirm</button></form>${declineLink}</div>${doneLink}`;
}

export function renderTaskCard(view: JobView, task: TaskRow): Markup {
  const files = listTaskFiles(view.context, view, task);
  const isPhoto = (file: MediaRow) => file.kind === 'photo';
  const photos = files.filter(isPhoto).map((photo, index) => renderPhoto(view, photo, index));
  const documents = files.filter(file => !isPhoto(file)).map(file => renderFileRow(view, file));
  const answerNote = task.confirmation?.note;
  return markup`<article class="card" id="task-${task.number}">
<div class="row">${photos.length === 1 && photos}<div><div class="title"><h3>${task.title}</h3>${renderPill(task)}</div>${hasDates(task) && renderDates(task)}${renderDetails(view, task)}</div></div>
${renderSendBack(task)}${answerNote && markup`<p class="notice danger">You wrote: ${answerNote}</p>`}
${task.notes && markup`<p class="notes">${task.notes}</p>`}
${photos.length > 1 && markup`<div class="photos">${photos}</div>`}${documents}${renderSpot(view, task)}
${renderActions(view, task)}</article>`;
}
