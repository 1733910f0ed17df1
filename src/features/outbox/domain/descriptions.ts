import { formatCount } from '../../../shared/format/text';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { getHandler, type Change } from '../../../shared/sync/changes';
import type { Collection, Rows } from '../../../shared/sync/collections';
import type { Operation } from '../../../shared/sync/operations';

const titles: Record<Change['type'], string> = {
  'post.create': 'New post',
  'post.update': 'Edited post',
  'post.delete': 'Deleted post',
  'task.create': 'New task',
  'task.update': 'Edited task',
  'task.decide': 'Approved selection',
  'task.delete': 'Deleted task',
  'comment.create': 'New comment',
  'comment.update': 'Edited comment',
  'comment.delete': 'Deleted comment',
  'media.upload': 'New file',
  'media.update': 'Edited file',
  'media.delete': 'Deleted file',
  'media.addVersion': 'New file version',
  'media.copy': 'Copied file',
  'media.move': 'Moved file',
};

const statusTitles = { open: 'Reopened task', in_progress: 'Started task', done: 'Completed task' };

export function getChangeTitle(change: Change): string {
  if (change.type === 'task.update' && change.body.status && Object.keys(change.body).length === 1)
    return statusTitles[change.body.status];
  if (change.type === 'media.update' && change.body.fileName) return 'Renamed file';
  return titles[change.type];
}

export function getLocalFile(change: Change): LocalFile | undefined {
  return getHandler(change).getLocalFile?.(change.body);
}

/** Returns everything that the user typed for a post, comment or task, or an empty string. */
export function getTypedText({ body }: Change): string {
  if (!body) return '';
  const options = ('options' in body && body.options) || [];
  return [
    'text' in body && body.text,
    'title' in body && body.title,
    'notes' in body && body.notes,
    options.map(({ name, detail }) => (detail ? `${name}: ${detail}` : name)).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the text that identifies a change: what was typed, or else the name of its row. */
export function getChangeSummary(change: Change, row: Rows[Collection] | undefined): string {
  const rowName = row && ('text' in row ? row.text : 'title' in row ? row.title : row.fileName);
  const newFileName = change.type === 'media.update' ? change.body.fileName : undefined;
  return getTypedText(change) || (newFileName ?? getLocalFile(change)?.name ?? rowName ?? '');
}

/** Says what a discard of `group`, an operation followed by its dependents, loses. */
export function describeDiscard([operation, ...dependents]: Operation[]): string {
  const isNew = operation !== undefined && getHandler(operation.change).effect === 'create';
  return [
    "It will be removed from this phone and won't be sent.",
    dependents.length > 0 &&
      `${formatCount(dependents.length, 'later change')} to it will be discarded too.`,
    operation?.isInDoubt && !isNew && 'If it already got through, it stays.',
  ]
    .filter(Boolean)
    .join(' ');
}
