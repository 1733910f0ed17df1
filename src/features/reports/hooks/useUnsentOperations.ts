import { useStore } from 'zustand';
import { useSync } from '../../../shared/session/hooks';
import type { Operation } from '../../../shared/sync/operations';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';

/** Lists a project's changes that the server lacks, and so every file that it generates. */
export function useUnsentOperations(projectId: string): Operation[] {
  const operations = useStore(useSync().outbox.store, state => state.operations);
  return listUnsentChanges(operations)
    .map(({ operation }) => operation)
    .filter(({ change, state }) => change.projectId === projectId && state !== 'obsolete');
}
