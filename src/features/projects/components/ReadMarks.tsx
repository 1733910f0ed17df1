import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import type { CachedSource } from '../../../shared/sync/cachedSource';
import { useIsOffline } from '../../../shared/sync/hooks';
import { isReadMarkUnsent } from '../domain/counts';
import { useProjectList } from '../hooks/useProject';
import { useReadMarks, useReadMarkWriter } from '../hooks/useReadMarks';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** It starts no read of its own, which would delay the rows that the screen waits for. */
function useNewestCreatedAt<Row extends { createdAt: string }>(source: CachedSource<Row[]>) {
  return (
    useQuery({ ...source.query, enabled: false, select: entry => entry.value?.[0]?.createdAt })
      .data ?? ''
  );
}

/** Marks the posts and comments on the phone as read, while the app is in the foreground. */
export function ReadMarkRecorder({ projectId }: { projectId: string }) {
  const { posts, comments } = useSync().cache.getProjectSources(projectId).collections;
  const newestPostAt = useNewestCreatedAt(posts);
  const newestCommentAt = useNewestCreatedAt(comments);
  const readAt = newestPostAt > newestCommentAt ? newestPostAt : newestCommentAt;
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const writeReadMark = useReadMarkWriter();
  const isVisible = appState !== 'background';
  useEffect(() => {
    // After a storage failure the mark is still in memory, from where it is sent.
    if (isVisible) writeReadMark(projectId, readAt).catch(() => undefined);
  }, [isVisible, projectId, readAt, writeReadMark]);
  return null;
}

/** Sends the read marks that the server lacks, including those from an offline visit. */
export function ReadMarkSender() {
  const { api } = useSync();
  const isOffline = useIsOffline();
  const projects = useProjectList().value;
  const marks = useReadMarks();
  const sentMarks = useRef(new Map<string, string | undefined>());
  useEffect(() => {
    if (isOffline || !projects || !marks) return;
    for (const project of projects) {
      const readAt = marks[project.id];
      if (!isReadMarkUnsent(project, readAt) || sentMarks.current.get(project.id) === readAt)
        continue;
      sentMarks.current.set(project.id, readAt);
      // A failed request is repeated when the connection, the list or a mark next changes.
      unwrapReply(
        api.POST('/projects/{id}/read', { params: { path: { id: project.id } }, body: { readAt } }),
      ).catch(() => sentMarks.current.delete(project.id));
    }
  }, [api, isOffline, projects, marks]);
  return null;
}
