import type { PostRow } from '../../database/tables/posts.js';
import type { Write } from '../../database/write.js';
import { listMemberIds } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';
import { removeUpdateReminders } from '../notifications/removal.js';
import { queueWeeklyMail } from './weeklyMail.js';

function isAddressedToClients(post: PostRow | undefined): boolean {
  return post?.notifiesClients === true && post.visibility === 'everyone';
}

/** Notifies the clients of a post that asks for it, in the write from which they can read it. */
export function notifyClientsOfPost(write: Write, post: PostRow, previous?: PostRow): void {
  if (!isAddressedToClients(post) || isAddressedToClients(previous)) return;
  const clientIds = listMemberIds(write, post.projectId, 'client');
  const isWeeklyUpdate = post.kind === 'weekly_update';
  notifyUsers(write, clientIds, {
    kind: 'post',
    refType: 'post',
    item: post,
    isEmailed: !isWeeklyUpdate,
  });
  if (!isWeeklyUpdate) return;
  queueWeeklyMail(write, post, clientIds);
  removeUpdateReminders(write, post.projectId);
}
