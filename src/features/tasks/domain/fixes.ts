import { v4 as generateUuid } from 'uuid';
import type { Task, Visibility } from '../../../shared/api/types';
import type { Change } from '../../../shared/sync/changes';
import { createStatusBase } from '../../../shared/sync/changes/base';
import type { TaskRow } from '../../../shared/sync/collections';
import { createUploadChanges, type DraftAttachment } from '../../attachments';
import type { ProjectView } from '../../projects';

type Members = Pick<ProjectView, 'members'>;

/** The photos and the note that complete a punch item. */
export interface FixDraft {
  text: string;
  attachments: DraftAttachment[];
  /** The narrowest audience that the item had while this was written. */
  visibility: Visibility;
}

/** Every unsent fix has `isToCheck`, which the server will clear if a Pro made it. */
export function isAwaitingCheck({ members }: Members, task: TaskRow): boolean {
  if (!task.isToCheck || !task.pending) return task.isToCheck;
  return !members.some(({ userId, role }) => userId === task.completedBy && role === 'pro');
}

/** Lists the fixes that wait for a check, by number. */
export function listFixesToCheck(project: Members, tasks: TaskRow[]): TaskRow[] {
  return tasks
    .filter(task => isAwaitingCheck(project, task))
    .sort((first, second) => first.number - second.number);
}

/** Returns the review that reopened the item, until the item is fixed again. */
export function getSendBack({ type, review, fixNumber }: Task) {
  const isCurrent = type === 'punch' && review?.fixNumber === fixNumber;
  return isCurrent && review.result === 'sent_back' ? review : undefined;
}

/** Returns the index of the next fix to check after `index`, wrapping around, or undefined. */
export function findNextIndex(areAwaiting: boolean[], index: number): number | undefined {
  return [...areAwaiting.keys()]
    .map(offset => (index + offset) % areAwaiting.length)
    .find(candidate => candidate !== index && areAwaiting[candidate]);
}

/** Returns the writes that complete `task`. Photos and a note become a comment that it names. */
export function createFixChanges(task: Task, { text, attachments }: FixDraft): Change[] {
  const { id: taskId, projectId, visibility } = task;
  const createCompletion = (fields: { fixCommentId?: string }): Change => ({
    type: 'task.update',
    projectId,
    rowId: taskId,
    body: { status: 'done', ...fields, base: createStatusBase(task) },
  });
  if (text.trim() === '' && attachments.length === 0) return [createCompletion({})];
  const fixCommentId = generateUuid();
  return [
    ...createUploadChanges(projectId, attachments),
    {
      type: 'comment.create',
      projectId,
      rowId: fixCommentId,
      body: {
        parentType: 'task',
        parentId: taskId,
        text: text.trim(),
        mediaIds: attachments.map(({ mediaId }) => mediaId),
        base: { visibility },
      },
    },
    createCompletion({ fixCommentId }),
  ];
}
