import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import type { ProjectSummary } from '../../../shared/api/types';
import { useServices, type CoreServices } from '../../../shared/ports/services';
import { ReadMarkStore } from '../../../shared/readMarks/readMarkStore';
import { useSync } from '../../../shared/session/hooks';
import type { SyncClient } from '../../../shared/sync/syncClient';
import { getUnreadCount, isReadMarkUnsent, type ReadMarks } from '../domain/counts';

function createReadMarkStore(services: CoreServices, sync: SyncClient) {
  /** Prevents a repeat while the cached project list does not reflect a sent mark yet. */
  const sentMarks: ReadMarks = {};

  async function sendMark(project: ProjectSummary, readAt = '') {
    const { id } = project;
    if (!isReadMarkUnsent(project, readAt) || sentMarks[id] === readAt) return;
    await unwrapReply(
      sync.api.POST('/projects/{id}/read', { params: { path: { id } }, body: { readAt } }),
    );
    sentMarks[id] = readAt;
  }

  return new ReadMarkStore<ReadMarks>(services, sync, {
    name: 'readMarks',
    initialValues: {},
    async send(marks) {
      const { value: projects = [] } = await sync.cache.projects.load();
      await Promise.all(projects.map(project => sendMark(project, marks[project.id])));
    },
  });
}

const stores = new WeakMap<SyncClient, ReadMarkStore<ReadMarks>>();

function getReadMarkStore(services: CoreServices, sync: SyncClient) {
  const store = stores.get(sync) ?? createReadMarkStore(services, sync);
  stores.set(sync, store);
  return store;
}

export function useReadMarkStore(): ReadMarkStore<ReadMarks> {
  return getReadMarkStore(useServices(), useSync());
}

export function useUnreadCount(project: ProjectSummary): number {
  return getUnreadCount(
    project,
    useStore(useReadMarkStore().store, marks => marks[project.id]),
  );
}

/** Returns the time up to which the user has read a project, on this phone or another. */
export function useLastReadAt(projectId: string): string | undefined {
  const localReadAt = useStore(useReadMarkStore().store, marks => marks[projectId] ?? '');
  const { data: serverReadAt } = useQuery({
    ...useSync().cache.projects.query,
    select: entry => entry.value?.find(({ id }) => id === projectId)?.lastReadAt,
  });
  return serverReadAt && localReadAt > serverReadAt ? localReadAt : serverReadAt;
}
