import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { logRejection } from '../../../shared/logging/logError';
import { useSync } from '../../../shared/session/hooks';
import type { CachedSource } from '../../../shared/sync/cachedSource';
import { useIsInView } from '../../../shared/ui/useIsInView';
import { useProjectList } from '../hooks/useProject';
import { useReadMarkStore } from '../hooks/useReadMarks';
import { useThreadMarkStore } from '../hooks/useThreadMarks';

/** Observes `source` without loading it, so that the feed's own rows are read from storage first. */
function useNewestCreatedAt<Row extends { createdAt: string }>(source: CachedSource<Row[]>) {
  return (
    useQuery({ ...source.query, enabled: false, select: entry => entry.value?.[0]?.createdAt })
      .data ?? ''
  );
}

/** Marks the posts and comments on the phone as read, while its tab is in view. */
export function ReadMarkRecorder({ projectId }: { projectId: string }) {
  const { posts, comments } = useSync().cache.getProjectSources(projectId).collections;
  const newestPostAt = useNewestCreatedAt(posts);
  const newestCommentAt = useNewestCreatedAt(comments);
  const readAt = newestPostAt > newestCommentAt ? newestPostAt : newestCommentAt;
  const readMarks = useReadMarkStore();
  const isVisible = useIsInView();
  useEffect(() => {
    if (!isVisible) return;
    // After a storage failure the mark is still in memory, from where it is sent.
    readMarks
      .update(marks => (readAt > (marks[projectId] ?? '') ? { [projectId]: readAt } : {}))
      .catch(logRejection('readMarks.store'))
      .finally(() => void readMarks.flush());
  }, [isVisible, projectId, readAt, readMarks]);
  return null;
}

/** Flushes the read marks whenever the project list changes, since it shows which the server lacks. */
export function ReadMarkSender() {
  const readMarks = useReadMarkStore();
  const threadMarks = useThreadMarkStore();
  const projects = useProjectList().value;
  useEffect(() => threadMarks.start(), [threadMarks]);
  useEffect(() => readMarks.start(), [readMarks]);
  useEffect(() => void readMarks.flush(), [readMarks, projects]);
  return null;
}
