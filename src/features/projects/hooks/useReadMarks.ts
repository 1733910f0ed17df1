import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { ProjectSummary } from '../../../shared/api/types';
import { readJson, writeJson } from '../../../shared/ports/keyValueStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys, storagePaths } from '../../../shared/sync/keys';
import { getUnreadCount, type ReadMarks } from '../domain/counts';

function useReadMarksQuery() {
  const { storage } = useServices();
  const storageKey = `${storagePaths.cache(useSync().userId)}/readMarks`;
  const query = useMemo(
    () =>
      queryOptions({
        queryKey: queryKeys.userResource('readMarks'),
        queryFn: async () =>
          (await readJson<ReadMarks>(storage, storageKey).catch(() => null)) ?? {},
        staleTime: Infinity,
        gcTime: Infinity,
      }),
    [storage, storageKey],
  );
  return { query, storageKey };
}

export function useReadMarks(): ReadMarks | undefined {
  return useQuery(useReadMarksQuery().query).data;
}

/** Returns a function that advances a project's stored read mark. */
export function useReadMarkWriter() {
  const { storage } = useServices();
  const { queryClient } = useSync();
  const { query, storageKey } = useReadMarksQuery();
  return useCallback(
    async (projectId: string, readAt: string) => {
      await queryClient.ensureQueryData(query);
      const marks = queryClient.getQueryData(query.queryKey) ?? {};
      if (readAt <= (marks[projectId] ?? '')) return;
      const updatedMarks = { ...marks, [projectId]: readAt };
      queryClient.setQueryData(query.queryKey, updatedMarks);
      await writeJson(storage, storageKey, updatedMarks);
    },
    [queryClient, query, storage, storageKey],
  );
}

export function useUnreadCount(project: ProjectSummary): number {
  return getUnreadCount(project, useReadMarks()?.[project.id]);
}
