import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSync } from '../../../shared/session/hooks';
import { useRow } from '../../../shared/sync/hooks';
import { queryKeys } from '../../../shared/sync/keys';

/**
 * Reads one task. A link can name a task that the phone has not pulled yet, so a task that was
 * never shown counts as deleted only after a new pull.
 */
export function useTask(projectId: string, taskId: string) {
  const { cache } = useSync();
  const task = useRow(projectId, 'tasks', taskId);
  const [firstSeenTask, setFirstSeenTask] = useState(task);
  if (task && !firstSeenTask) setFirstSeenTask(task);

  const { isSuccess, error, refetch } = useQuery({
    queryKey: queryKeys.projectResource(projectId, `taskLookup/${taskId}`),
    enabled: !firstSeenTask,
    gcTime: 0,
    async queryFn() {
      await cache.getProjectSources(projectId).collections.tasks.pull();
      return null;
    },
  });
  return {
    task,
    /** The task as it was when the screen opened. */
    firstSeenTask,
    isDeleted: !task && (firstSeenTask !== undefined || isSuccess),
    error,
    retry: () => void refetch(),
  };
}
