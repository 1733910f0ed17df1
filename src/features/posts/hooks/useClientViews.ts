import { useEffect } from 'react';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { PostRow } from '../../../shared/sync/collections';
import { useIsInView } from '../../../shared/ui/useIsInView';
import { useThreadMarker, type ProjectView } from '../../projects';

/** Reports that a client has seen those of `shownPosts` that notified them. */
export function useClientViews({ id: projectId, role }: ProjectView, shownPosts: PostRow[]): void {
  const { id: userId } = useCurrentUser();
  const markThread = useThreadMarker();
  const isReported = useIsInView() && role === 'client';
  useEffect(() => {
    if (!isReported) return;
    for (const { id, createdAt, notifiesClients, clientViews } of shownPosts) {
      if (notifiesClients && !clientViews.some(view => view.userId === userId))
        markThread({ type: 'seen', projectId, threadId: id, createdUntil: createdAt });
    }
  }, [isReported, shownPosts, markThread, projectId, userId]);
}
