import { useCallback } from 'react';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import { hasStatus } from '../../../shared/api/errors';
import { logRejection } from '../../../shared/logging/logError';
import { useServices, type CoreServices } from '../../../shared/ports/services';
import { ReadMarkStore } from '../../../shared/readMarks/readMarkStore';
import { useSync } from '../../../shared/session/hooks';
import type { SyncClient } from '../../../shared/sync/syncClient';
import { addThreadMark, type ThreadMark } from '../domain/threadMarks';

type ThreadMarkStore = ReadMarkStore<{ marks: ThreadMark[] }>;

async function sendMark(
  { api }: SyncClient,
  { type, projectId, threadId, createdUntil }: ThreadMark,
) {
  const params = { path: { id: projectId } };
  try {
    await unwrapReply(
      type !== 'dismissed'
        ? api.POST('/projects/{id}/thread-reads', {
            params,
            body: { threadId, readAt: createdUntil },
          })
        : api.POST('/projects/{id}/dismissals', { params, body: { threadId, createdUntil } }),
    );
  } catch (error) {
    // The user has lost the role or the thread, or the project is archived, so the mark no longer applies.
    if (![403, 404, 409].some(status => hasStatus(error, status))) throw error;
  }
}

function createThreadMarkStore(services: CoreServices, sync: SyncClient): ThreadMarkStore {
  const store: ThreadMarkStore = new ReadMarkStore(services, sync, {
    name: 'threadMarks',
    initialValues: { marks: [] as ThreadMark[] },
    async send(values) {
      for (const mark of values.marks.filter(({ isSent }) => !isSent)) {
        await sendMark(sync, mark);
        await store.update(({ marks }) => ({
          marks: marks.map(other => (other === mark ? { ...mark, isSent: true } : other)),
        }));
      }
    },
  });
  return store;
}

const stores = new WeakMap<SyncClient, ThreadMarkStore>();

function getThreadMarkStore(services: CoreServices, sync: SyncClient): ThreadMarkStore {
  const store = stores.get(sync) ?? createThreadMarkStore(services, sync);
  stores.set(sync, store);
  return store;
}

export function useThreadMarkStore(): ThreadMarkStore {
  return getThreadMarkStore(useServices(), useSync());
}

export function useThreadMarks(): ThreadMark[] {
  return useStore(useThreadMarkStore().store, values => values.marks);
}

/** Returns a function that stores a mark and sends it. */
export function useThreadMarker() {
  const store = useThreadMarkStore();
  return useCallback(
    (mark: ThreadMark) =>
      // After a storage failure the mark is still in memory, from where it is sent.
      void store
        .update(({ marks }) => ({ marks: addThreadMark(marks, mark) }))
        .catch(logRejection('threadMarks.store'))
        .finally(() => void store.flush()),
    [store],
  );
}
