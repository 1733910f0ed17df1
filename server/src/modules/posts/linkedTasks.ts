import { eq } from 'drizzle-orm';
import type { PostRow } from '../../database/tables/posts.js';
import { tasks } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { canRead } from '../../policy.js';
import type { Member } from '../members/access.js';
import { findRow, updateRow } from '../sync/rows.js';

/** Returns the link columns of a new task. A post that `member` cannot read gives no link. */
export function resolveSourcePost(write: Write, member: Member, postId?: string | null) {
  const post = postId ? findRow(write, 'posts', postId) : undefined;
  if (post?.projectId !== member.projectId || !canRead(member.role, post.visibility))
    return { sourcePostId: null };
  return { sourcePostId: post.id, isSourceTeamOnly: post.visibility === 'team' };
}

/** Carries a change of a post's visibility to the tasks that were made from it. */
export function updateLinkedTasks(write: Write, post: PostRow): void {
  const linkedTasks = write.database
    .select()
    .from(tasks)
    .where(eq(tasks.sourcePostId, post.id))
    .all();
  for (const task of linkedTasks)
    updateRow(write, 'tasks', task, { isSourceTeamOnly: post.visibility === 'team' });
}
