import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getDateInZone } from '../../../shared/format/dates';
import { useSync } from '../../../shared/session/hooks';
import type { CachedSource, CacheEntry } from '../../../shared/sync/cachedSource';
import { applyOperations, isShownIn } from '../../../shared/sync/operations';
import { createProjectView } from '../../projects';
import type { ProjectTasks } from '../domain/groups';
import { useQuarterHourMs } from './useToday';

function selectEntries<Value>(results: { data?: CacheEntry<Value> }[]) {
  return results.map(result => result.data);
}

function useCacheEntries<Value>(sources: CachedSource<Value>[]) {
  return useQueries({
    queries: sources.map(source => source.query),
    combine: selectEntries<Value>,
  });
}

/** Reads the tasks of several projects from the cache, and keeps those projects on the phone. */
export function useTasksOfProjects(projectIds: string[]) {
  const { cache, outbox, puller, userId } = useSync();
  const projectSources = projectIds.map(projectId => cache.getProjectSources(projectId));
  const projectEntries = useCacheEntries(projectSources.map(({ project }) => project));
  const memberEntries = useCacheEntries(projectSources.map(({ members }) => members));
  const taskEntries = useCacheEntries(projectSources.map(({ collections }) => collections.tasks));
  const operations = useStore(outbox.store, state => state.operations);
  const timeMs = useQuarterHourMs();

  useEffect(() => {
    for (const projectId of projectIds) puller.openProject(projectId);
  }, [puller, projectIds]);

  const projects = useMemo(
    () =>
      projectEntries.map((entry, index) => {
        const memberList = memberEntries[index]?.value;
        return entry?.value && memberList && createProjectView(entry.value, memberList, userId);
      }),
    [projectEntries, memberEntries, userId],
  );
  const sources = useMemo(
    () =>
      projects.flatMap((project, index): ProjectTasks[] => {
        const rows = taskEntries[index]?.value;
        if (!project || !rows) return [];
        const taskOperations = operations.filter(operation =>
          isShownIn(operation, project.id, 'tasks'),
        );
        const today = getDateInZone(new Date(timeMs), project.timeZone);
        return [{ project, today, tasks: applyOperations('tasks', rows, taskOperations) }];
      }),
    [projects, taskEntries, operations, timeMs],
  );
  return {
    /** Only the projects that are on the phone. */
    sources,
    error: [...projectEntries, ...memberEntries, ...taskEntries].find(entry => entry?.error)?.error,
  };
}
