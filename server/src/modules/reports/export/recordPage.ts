import escapeHtml from 'escape-html';
import type { CommentRow } from '../../../database/tables/comments.js';
import type { PostRow } from '../../../database/tables/posts.js';
import type { Decision, TaskRow } from '../../../database/tables/tasks.js';
import { mapInSlices } from '../../../jobs/timeSlices.js';
import type { Visibility } from '../../../policy.js';
import { isApproved } from '../../tasks/selections.js';
import { formatApproval, formatDocuments, formatReopening, listTerms } from '../decisionText.js';
import { statusLabels, typeLabels } from '../formatting.js';
import type { ProjectRecords } from './records.js';

const STYLE = `
body{max-width:760px;margin:0 auto;padding:32px 16px;background:#FAFBFC;color:#0F172A;font:15px/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h3,p{margin:0}h2{margin:36px 0 12px}a{color:#2563EB}nav{margin-top:12px}nav a{margin-right:16px}
article{margin-bottom:12px;padding:16px;border:1px solid #E2E8F0;border-radius:16px;background:#FFF;break-inside:avoid}
blockquote{margin:12px 0 0;padding-left:12px;border-left:3px solid #E2E8F0}
.details{color:#556378;font-size:13px}.text{margin-top:6px;white-space:pre-wrap}.team{color:#A14A08}
.files>*{display:inline-block;margin:8px 8px 0 0}img{height:140px;max-width:100%;border-radius:8px;object-fit:cover}
figure{display:inline-block;margin:8px 8px 0 0;vertical-align:top}figure p{width:0;min-width:100%}`;

function renderDetails(parts: (string | null | undefined)[], visibility?: Visibility): string {
  const badge = visibility === 'team' ? ' · <b class="team">Team only</b>' : '';
  return `<p class="details">${escapeHtml(parts.filter(Boolean).join(' · '))}${badge}</p>`;
}

function renderText(text: string | null): string {
  return text ? `<p class="text">${escapeHtml(text)}</p>` : '';
}

/** Renders the project's decisions, posts, tasks and photos, in parts. `archivePaths` maps media ids to ZIP entries. */
export async function renderRecordPage(
  records: ProjectRecords,
  archivePaths: Map<string, string>,
  exportedAt: string,
): Promise<string[]> {
  const { project, formatter } = records;
  const filesById = new Map(records.media.map(file => [file.id, file]));
  const threads = new Map<string, CommentRow[]>(
    [...records.posts, ...records.tasks].map(item => [item.id, []]),
  );
  for (const comment of records.comments) threads.get(comment.parentId)?.push(comment);

  function renderFile(mediaId: string): string {
    const [file, archivePath] = [filesById.get(mediaId), archivePaths.get(mediaId)];
    if (!file) return '<span class="details">File no longer available</span>';
    const name = escapeHtml(file.fileName);
    if (!archivePath) return `<span class="details">${name} is missing from the server</span>`;
    const mark = file.visibility === 'team' ? ' <b class="details team">Team only</b>' : '';
    const url = escapeHtml(archivePath.split('/').map(encodeURIComponent).join('/'));
    if (file.kind !== 'photo') return `<a href="${url}">${name}${mark}</a>`;
    const captureNote = file.takenAt && `Taken ${formatter.formatDateTime(file.takenAt)}`;
    return `<figure><a href="${url}"><img src="${url}" alt="${name}" loading="lazy">${mark}</a>${renderDetails([file.caption, captureNote])}</figure>`;
  }

  const renderFiles = (mediaIds: string[]) =>
    `<div class="files">${mediaIds.map(renderFile).join('')}</div>`;

  function renderMessage(
    message: PostRow | CommentRow,
    details: (string | undefined)[] = [],
    visibility?: Visibility,
  ): string {
    const editNote = message.editedAt && `edited ${formatter.formatDateTime(message.editedAt)}`;
    return `<b>${escapeHtml(formatter.getName(message.authorId))}</b>
${renderDetails([formatter.formatDateTime(message.performedAt), ...details, editNote], visibility)}
${renderText(message.text)}${renderFiles(message.mediaIds)}`;
  }

  const renderThread = (parentId: string) =>
    (threads.get(parentId) ?? [])
      .map(comment => `<blockquote>${renderMessage(comment)}</blockquote>`)
      .join('\n');

  function renderPost(post: PostRow): string {
    const labelNames = [formatter.getName(post.roomId), formatter.getName(post.categoryId)];
    return `<article>${renderMessage(post, labelNames, post.visibility)}${renderThread(post.id)}</article>`;
  }

  function renderDecision(task: TaskRow, decision: Decision): string {
    const isChangeOrder = task.type === 'change_order';
    const isCurrent = isChangeOrder || (decision === task.decisions.at(-1) && isApproved(task));
    const reopening = isCurrent
      ? null
      : (formatReopening(formatter, task, decision) ?? 'later reopened');
    return `<article><h3>${escapeHtml(`#${task.number} ${decision.title}: ${isChangeOrder ? 'change order' : decision.name}`)}</h3>
${renderDetails([decision.roomName, ...listTerms(formatter, decision), formatApproval(formatter, decision), reopening], task.visibility)}
${renderText(decision.note && `“${decision.note}”`)}${renderText(decision.detail)}${renderText(decision.notes)}${renderText(formatDocuments(decision))}
${renderFiles([...(decision.mediaId ? [decision.mediaId] : []), ...decision.mediaIds])}</article>`;
  }

  function renderTask(task: TaskRow): string {
    const dueNote = task.dueDate && `due ${formatter.formatDate(task.dueDate)}`;
    const options = task.options.map(
      option =>
        `• ${[option.name, option.detail, ...listTerms(formatter, option)].filter(Boolean).join(', ')}`,
    );
    return `<article><h3>${escapeHtml(`#${task.number} ${task.title}`)}</h3>
${renderDetails([typeLabels[task.type], statusLabels[task.status], formatter.getAssigneeName(task), formatter.getName(task.roomId), dueNote, ...listTerms(formatter, task)], task.visibility)}
${renderText(task.notes)}${renderText(options.join('\n'))}
${renderFiles([...task.mediaIds, ...task.options.flatMap(option => option.mediaId ?? [])])}${renderThread(task.id)}</article>`;
  }

  const sections = Object.entries({
    Decisions: (
      await mapInSlices(records.tasks, task =>
        task.decisions.map(decision => renderDecision(task, decision)),
      )
    ).flat(),
    Posts: await mapInSlices(records.posts, renderPost),
    Tasks: await mapInSlices(records.tasks, renderTask),
    // An attachment is shown with its item.
    Photos: await mapInSlices(
      records.media.filter(file => file.kind === 'photo' && !file.parentId),
      file => renderFile(file.id),
    ),
  });
  const header = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(project.name)}</title><style>${STYLE}</style></head>
<body><h1>${escapeHtml(project.name)}</h1>
${renderDetails([project.siteLabel, `Exported from Kingpost on ${formatter.formatDateTime(exportedAt)}`, 'Includes team-only items'])}
<nav>${sections.map(([title, articles]) => `<a href="#${title}">${title} (${articles.length})</a>`).join('')}</nav>`;
  const body = sections.flatMap(([title, articles]) => [
    `\n<h2 id="${title}">${title}</h2>\n`,
    ...(articles.length > 0 ? articles : ['<p class="details">None.</p>']),
  ]);
  return [header, ...body, '\n</body>\n</html>'];
}
