import type { InboxItem } from './types';

export type ItemReference = Pick<InboxItem, 'projectId' | 'refType' | 'refId' | 'commentId'>;

/** Returns the name and parameters of the screen that shows a post, task or file, or drafts a project's update. */
export function getDetailRoute({ projectId, refType, refId, commentId }: ItemReference) {
  switch (refType) {
    case 'post':
      return { name: 'PostDetail', params: { projectId, postId: refId, commentId } } as const;
    case 'task':
      return { name: 'TaskDetail', params: { projectId, taskId: refId, commentId } } as const;
    case 'media':
      return { name: 'DocumentViewer', params: { projectId, mediaId: refId } } as const;
    case 'project':
      return { name: 'WeeklyUpdate', params: { projectId } } as const;
  }
}
