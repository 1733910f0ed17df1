import { useEffect } from 'react';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { CommentRow } from '../../../shared/sync/collections';
import { useIsInView } from '../../../shared/ui/useIsInView';
import { useLastReadAt, useThreadMarker } from '../../projects';
import type { Thread } from './useThread';

/** Marks a thread as read while it is in view, if it holds anything unread. */
export function useThreadReadMark({ project, parent }: Thread, comments: CommentRow[]): void {
  const markThread = useThreadMarker();
  const { id: userId } = useCurrentUser();
  const lastReadAt = useLastReadAt(project.id);
  const isInView = useIsInView();
  // The user's own messages are never unread, and an unsent one has the phone's time.
  const createdUntil = [parent, ...comments]
    .filter(({ authorId }) => authorId && authorId !== userId)
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  useEffect(() => {
    if (isInView && createdUntil && createdUntil > (lastReadAt ?? ''))
      markThread({ type: 'read', projectId: project.id, threadId: parent.id, createdUntil });
  }, [isInView, createdUntil, lastReadAt, markThread, project.id, parent.id]);
}
