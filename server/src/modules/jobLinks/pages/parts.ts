import type { Context } from '../../../context.js';
import type { MediaRow } from '../../../database/tables/media.js';
import { markup, type Markup } from '../../../pages/markup.js';
import type { Job } from '../access.js';
import { getBuilder, type Builder } from '../builder.js';
import { formatDay } from '../../notifications/dateText.js';
import { iconDefinitions, renderIcon } from './icons.js';
import { styles } from './styles.js';

/** What every page of one job link renders from. */
export interface JobView extends Job {
  context: Context;
  builder: Builder;
  /** The path of the job page, which every link and form extends. */
  path: string;
}

export interface PageNotice {
  tone: 'success' | 'warning' | 'danger';
  text: string;
}

export function getJobPath({ config }: Context, token: string): string {
  return new URL(`${config.publicUrl}/job/${encodeURIComponent(token)}`).pathname;
}

export function createJobView(context: Context, job: Job, token: string): JobView {
  return { ...job, context, builder: getBuilder(context, job), path: getJobPath(context, token) };
}

export function renderDocument(title: string, body: Markup): string {
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark"><meta name="robots" content="noindex"><link rel="icon" href="data:,">
<title>${title}</title><style>${styles}</style></head>
<body>${iconDefinitions}${body}</body></html>`.html;
}

export function renderNotice(notice: PageNotice | undefined) {
  const role = notice?.tone === 'success' ? 'status' : 'alert';
  return notice && markup`<p class="notice ${notice.tone}" role="${role}">${notice.text}</p>`;
}

export function renderBackLink(href: string): Markup {
  return markup`<a class="button link back" href="${href}">${renderIcon('back')}Your work</a>`;
}

export function getFilePath({ path }: JobView, file: MediaRow): string {
  return `${path}/files/${file.id}`;
}

export function renderThumbnail(view: JobView, file: MediaRow, size: number, label = ''): Markup {
  const source = `${getFilePath(view, file)}/thumbnail?version=${file.versionNumber}`;
  return markup`<img src="${source}" width="${size}" height="${size}" alt="${label}" loading="lazy">`;
}

export function renderFileRow(view: JobView, file: MediaRow): Markup {
  const day = formatDay(file.revisedAt ?? file.createdAt, view.project.timeZone);
  const picture = file.gridThumbnailKey
    ? renderThumbnail(view, file, 44)
    : markup`<span class="tile">${renderIcon('file')}</span>`;
  return markup`<a class="row" href="${getFilePath(view, file)}">${picture}<div><b>${file.fileName}</b><small>Version ${file.versionNumber} · ${day}</small></div>${renderIcon('download')}</a>`;
}
