import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ProjectSummary } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { listOpenQuestions, type Question } from '../domain/threadMarks';
import { useThreadMarker, useThreadMarks } from './useThreadMarks';

/** The clients' questions in `projects` that wait for the user's reply. */
export function useQuestions(projects: ProjectSummary[] | undefined) {
  const marks = useThreadMarks();
  const markThread = useThreadMarker();
  const comments = useStore(
    useSync().outbox.store,
    useShallow(({ operations }) =>
      operations.filter(({ change }) => change.type === 'comment.create'),
    ),
  );
  return {
    questions: useMemo(
      () => listOpenQuestions(projects ?? [], marks, comments),
      [projects, marks, comments],
    ),
    dismissQuestion: ({ projectId, threadId, createdAt }: Question) =>
      markThread({ type: 'dismissed', projectId, threadId, createdUntil: createdAt }),
  };
}
