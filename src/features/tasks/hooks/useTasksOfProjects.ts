import { useEffect, useMemo } from 'react';
import { getDateInZone } from '../../../shared/format/dates';
import { useSync } from '../../../shared/session/hooks';
import { useCollections } from '../../../shared/sync/useCollections';
import { useProjectViews } from '../../projects';
import type { ProjectTasks } from '../domain/groups';
import { useQuarterHourMs } from './useToday';

/** Reads the tasks of several projects from the cache, and keeps those projects on the phone. */
export function useTasksOfProjects(projectIds: string[]) {
  const { puller } = useSync();
  const views = useProjectViews(projectIds);
  const collections = useCollections(projectIds, 'tasks');
  const timeMs = useQuarterHourMs();

  useEffect(() => {
    for (const projectId of projectIds) puller.openProject(projectId);
  }, [puller, projectIds]);

  const sources = useMemo(
    () =>
      views.flatMap(({ project }, index): ProjectTasks[] => {
        const tasks = collections[index]?.rows;
        if (!project || !tasks) return [];
        return [{ project, today: getDateInZone(new Date(timeMs), project.timeZone), tasks }];
      }),
    [views, collections, timeMs],
  );
  return {
    /** Only the projects that are on the phone. */
    sources,
    error: [...views, ...collections].find(({ error }) => error)?.error,
  };
}
