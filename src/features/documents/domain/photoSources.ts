import { getDefinition } from '../../../shared/sync/collectionDefinitions';
import type { CommentRow, MediaRow, PostRow, TaskRow } from '../../../shared/sync/collections';

/** A post or task that shows a photo, itself or in a comment. */
export type PhotoSource = { type: 'post'; item: PostRow } | { type: 'task'; item: TaskRow };

interface ProjectItems {
  posts: PostRow[];
  tasks: TaskRow[];
  comments: CommentRow[];
}

/** Lists the posts and tasks that show a photo, oldest first. */
export function listPhotoSources(mediaId: string, items: ProjectItems): PhotoSource[] {
  const commentedIds = items.comments
    .filter(comment => comment.mediaIds.includes(mediaId))
    .map(comment => comment.parentId);
  const posts = items.posts.filter(
    post => post.mediaIds.includes(mediaId) || commentedIds.includes(post.id),
  );
  const tasks = items.tasks.filter(
    task =>
      getDefinition('tasks').listMediaIds(task).includes(mediaId) || commentedIds.includes(task.id),
  );
  return [
    ...posts.map((item): PhotoSource => ({ type: 'post', item })),
    ...tasks.map((item): PhotoSource => ({ type: 'task', item })),
  ].sort((first, second) => Date.parse(first.item.createdAt) - Date.parse(second.item.createdAt));
}

/** Whether a file waits to be sent with its post, task or comment, which has yet to claim it. */
export function isUnsentAttachment({ isAttachment, localFile }: MediaRow): boolean {
  return isAttachment && localFile !== undefined;
}

/** Gives an unsent attachment the labels and the audience that the server will give it. */
export function inheritFromSource(photo: MediaRow, source: PhotoSource | undefined): MediaRow {
  if (!source || !isUnsentAttachment(photo)) return photo;
  const { roomId, visibility } = source.item;
  const categoryId = source.type === 'post' ? source.item.categoryId : null;
  return { ...photo, roomId, categoryId, visibility };
}
