import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasStatus } from '../../../shared/api/errors';
import type { Project, Schemas } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import type { CacheEntry } from '../../../shared/sync/cachedSource';
import { applyCalendarEdit } from '../../../shared/sync/changes/calendarChanges';
import { useCachedSource } from '../../../shared/sync/hooks';
import { createProjectView, selectMemberList, selectSettings } from '../domain/projectView';

/** The user's projects. `value` is undefined until the first pull. */
export function useProjectList() {
  return useCachedSource(useSync().cache.projects);
}

function useQueuedCalendarEdits(projectId: string) {
  return useStore(
    useSync().outbox.store,
    useShallow(({ operations }) =>
      operations.flatMap(({ change, state }) =>
        change.type === 'calendar.update' &&
        change.projectId === projectId &&
        (state === 'waiting' || state === 'acknowledged')
          ? change.body
          : [],
      ),
    ),
  );
}

/** Reads a project from the cache, and keeps it and its collections up to date from then on. */
export function useProject(projectId: string) {
  const { cache, puller, userId } = useSync();
  const sources = cache.getProjectSources(projectId);
  const selectProjectSettings = useShallow(
    ({ value }: CacheEntry<Project>) => value && selectSettings(value),
  );
  const { data: settings } = useQuery({ ...sources.project.query, select: selectProjectSettings });
  const { data: projectError } = useQuery({
    ...sources.project.query,
    select: entry => entry.error,
  });
  const { data: isListed } = useQuery({
    ...cache.projects.query,
    select: entry => entry.value?.some(({ id }) => id === projectId),
  });
  const selectMembers = useShallow(
    ({ value }: CacheEntry<Schemas['MemberList']>) => value && selectMemberList(value),
  );
  const { data: memberList } = useQuery({ ...sources.members.query, select: selectMembers });
  const { data: membersError } = useQuery({
    ...sources.members.query,
    select: entry => entry.error,
  });

  const calendarEdits = useQueuedCalendarEdits(projectId);

  useEffect(() => puller.openProject(projectId), [puller, projectId, isListed]);

  const project = useMemo(
    () =>
      settings &&
      memberList &&
      createProjectView(calendarEdits.reduce(applyCalendarEdit, settings), memberList, userId),
    [settings, calendarEdits, memberList, userId],
  );
  const error = projectError ?? membersError;
  return { project, error, isUnavailable: hasStatus(error, 404) && !isListed };
}
