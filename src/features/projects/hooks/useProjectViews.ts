import { useMemo } from 'react';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSources } from '../../../shared/sync/useCollections';
import { createProjectView } from '../domain/projectView';

/** Reads several projects from the cache. `project` is undefined for one that the phone lacks. */
export function useProjectViews(projectIds: string[]) {
  const { cache, userId } = useSync();
  const sources = projectIds.map(projectId => cache.getProjectSources(projectId));
  const projectEntries = useCachedSources(sources.map(({ project }) => project));
  const memberEntries = useCachedSources(sources.map(({ members }) => members));
  return useMemo(
    () =>
      projectEntries.map((entry, index) => {
        const memberList = memberEntries[index]?.value;
        const project =
          entry?.value && memberList && createProjectView(entry.value, memberList, userId);
        const error = entry?.error ?? memberEntries[index]?.error;
        return { project, isComplete: project !== undefined, error };
      }),
    [projectEntries, memberEntries, userId],
  );
}
