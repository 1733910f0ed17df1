import type { InboxItem } from './types';

export type ItemReference = Pick<InboxItem, 'projectId' | 'refType' | 'refId'>;

/** Returns the name and parameters of the screen that shows a post, task or file. */
export function getDetailRoute({ projectId, refType, refId }: ItemReference) {
  switch (refType) {
    case 'post':
      return { name: 'PostDetail', params: { projectId, postId: refId } } as const;
    case 'task':
      return { name: 'TaskDetail', params: { projectId, taskId: refId } } as const;
    case 'media':
      return { name: 'DocumentViewer', params: { projectId, mediaId: refId } } as const;
    case 'project':
      return { name: 'Project', params: { projectId } } as const;
  }
}
