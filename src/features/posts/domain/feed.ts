import type { Comment, Post } from '../../../shared/api/types';
import { formatList } from '../../../shared/format/text';
import { isMarked, type ProjectView, type ThreadMark } from '../../projects';

export const CLAMPED_LINE_COUNT = 6;
/** More than the clamped lines hold on the widest phone, so "Read more" always reveals something. */
const MAX_UNCLAMPED_LENGTH = 400;

export function isLongText(text: string): boolean {
  return text.length > MAX_UNCLAMPED_LENGTH || text.split('\n').length > CLAMPED_LINE_COUNT;
}

const countsByComments = new WeakMap<object, Map<string, number>>();

/** Counts once per array, so that a feed that opens again does not count again. */
export function countCommentsByParent(comments: Pick<Comment, 'parentId'>[]): Map<string, number> {
  const cachedCounts = countsByComments.get(comments);
  if (cachedCounts) return cachedCounts;
  const counts = new Map<string, number>();
  for (const { parentId } of comments) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
  countsByComments.set(comments, counts);
  return counts;
}

interface ReadState {
  userId: string;
  lastReadAt: string;
  marks: ThreadMark[];
}

/** Lists other people's posts that arrived after `lastReadAt` and were not opened. */
export function listUnreadPosts<Row extends Post>(
  posts: Row[],
  { userId, lastReadAt, marks }: ReadState,
): Row[] {
  return posts.filter(
    ({ id, authorId, createdAt }) =>
      createdAt > lastReadAt && authorId !== userId && !isMarked(marks, 'read', id, createdAt),
  );
}

/** Says which clients have seen a post that notified them. */
export function formatClientViews(
  { clientViews }: Pick<Post, 'clientViews'>,
  clients: ProjectView['clients'],
): string {
  const listNames = (hasSeen: boolean) =>
    formatList(
      clients
        .filter(client => clientViews.some(view => view.userId === client.userId) === hasSeen)
        .map(client => client.name),
    );
  const [seenNames, otherNames] = [listNames(true), listNames(false)];
  return [seenNames && `Seen by ${seenNames}`, otherNames && `Not seen yet by ${otherNames}`]
    .filter(Boolean)
    .join(' · ');
}
