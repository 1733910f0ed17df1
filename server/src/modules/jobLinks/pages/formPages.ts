import { randomUUID } from 'node:crypto';
import type { TaskRow } from '../../../database/tables/tasks.js';
import { limits } from '../../../limits.js';
import { markup, type Markup } from '../../../pages/markup.js';
import { hasDates } from '../../notifications/taskDates.js';
import { renderIcon } from './icons.js';
import { getCardUrl } from './jobPage.js';
import { renderBackLink, renderDocument, renderNotice, type JobView } from './parts.js';
import { getTaskPath, renderDateFields, renderDates } from './taskCard.js';

/** A refused submission, which the form shows again with what was typed. */
export interface Refusal {
  message: string;
  note: string | undefined;
}

function renderFormPage(view: JobView, task: TaskRow, heading: string, content: Markup): string {
  return renderDocument(
    `${heading}: ${task.title}`,
    markup`${renderBackLink(getCardUrl(view.path, task))}<main><small>${heading}</small><h1>${task.title}</h1>${hasDates(task) && renderDates(task)}${content}</main>`,
  );
}

function renderRefusal(refusal: Refusal | undefined) {
  return renderNotice(refusal && { tone: 'danger', text: refusal.message });
}

function renderNoteField(label: string, placeholder: string, note: string | null | undefined) {
  return markup`<label>${label}<textarea name="note" rows="4" maxlength="${limits.answerNoteLength}" placeholder="${placeholder}">${note}</textarea></label>`;
}

export function renderDeclinePage(view: JobView, task: TaskRow, refusal?: Refusal): string {
  const note = refusal?.note ?? task.confirmation?.note;
  return renderFormPage(
    view,
    task,
    'Can’t make it',
    markup`${renderRefusal(refusal)}<form class="card" method="post" action="${getTaskPath(view, task)}/decline">${renderDateFields(task)}
${renderNoteField('When could you come instead?', 'I could start on Thursday.', note)}
<button class="button primary">Send</button></form>`,
  );
}

export function renderCompletionPage(view: JobView, task: TaskRow, refusal?: Refusal): string {
  return renderFormPage(
    view,
    task,
    'Mark as done',
    markup`${renderRefusal(refusal)}<form class="card" method="post" enctype="multipart/form-data" action="${getTaskPath(view, task)}/completion">
<input type="hidden" name="submissionId" value="${randomUUID()}"><input type="hidden" name="visibility" value="${task.visibility}">
<label>Photos of the finished work<input type="file" name="photos" accept="image/*" multiple><small>Up to ${limits.attachedPhotoCount}. On a weak signal, send one and keep this page open.</small></label>
${renderNoteField('Note (optional)', `Anything ${view.builder.firstName} should know`, refusal?.note)}
${task.visibility === 'everyone' && markup`<small>The homeowner can see your photos and note too.</small>`}
<button class="button primary">${renderIcon('check')}Mark as done</button></form>`,
  );
}
