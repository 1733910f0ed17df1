import { useMemo } from 'react';
import type { Task } from '../../../shared/api/types';
import { useCollection } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { listHistoryEntries } from '../domain/history';
import { useToday } from './useToday';

export function useTaskHistory(project: ProjectView, task: Task) {
  const { rows } = useCollection(project.id, 'activities');
  const today = useToday(project.timeZone);
  return useMemo(
    () => listHistoryEntries(task, rows, project, today),
    [task, rows, project, today],
  );
}
