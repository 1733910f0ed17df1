import type { Schemas } from '../api/types';
import type { Cache } from './cache';
import { readRows } from './cascades';
import type { Change } from './changes';
import type { Operation } from './operations';

async function readRevealedContent(
  cache: Cache,
  operations: Operation[],
  { projectId, rowId }: Change,
): Promise<Schemas['RevealedContent']> {
  const [posts, tasks, allComments, media] = await Promise.all([
    readRows(cache, operations, projectId, 'posts'),
    readRows(cache, operations, projectId, 'tasks'),
    readRows(cache, operations, projectId, 'comments'),
    readRows(cache, operations, projectId, 'media'),
  ]);
  const post = posts.find(({ id }) => id === rowId);
  const task = tasks.find(({ id }) => id === rowId);
  const options = task?.options ?? [];
  const comments = allComments.filter(({ parentId }) => parentId === rowId);
  const fileIds = new Set([
    rowId,
    ...[post, task, ...comments].flatMap(row => row?.mediaIds ?? []),
    ...options.map(option => option.mediaId),
  ]);
  const files = media.filter(({ id }) => fileIds.has(id));
  const texts = [
    post?.text,
    task?.title,
    task?.notes,
    ...(task?.tags ?? []),
    ...options.flatMap(({ name, detail }) => [name, detail]),
    ...files.map(file => file.caption),
  ];
  return {
    texts: texts.filter(text => typeof text === 'string'),
    comments: comments.map(({ id, editedAt }) => ({ id, editedAt })),
    files: files.map(({ id, fileName, versionNumber }) => ({ id, fileName, versionNumber })),
  };
}

/**
 * Adds what the phone shows of an item to a change that shows it to everyone. The server refuses
 * the change if the team has written more in the item by the time that it arrives.
 */
export async function addRevealedContent(
  cache: Cache,
  operations: Operation[],
  change: Change,
): Promise<Change> {
  const isUpdate =
    change.type === 'post.update' ||
    change.type === 'task.update' ||
    change.type === 'media.update';
  if (!isUpdate || change.body.visibility !== 'everyone') return change;
  const revealed = await readRevealedContent(cache, operations, change);
  return { ...change, body: { ...change.body, base: { ...change.body.base, revealed } } } as Change;
}
