import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from '../session/hooks';
import type { MediaRow } from './collections';
import { useCollection, type CollectionView } from './hooks';
import { isRejected } from './operations';
import { listUnsentChanges } from './unsentChanges';

/** The project's files, without the attachments of refused changes, which no one else can see. */
export function useProjectFiles(projectId: string): CollectionView<MediaRow> {
  const view = useCollection(projectId, 'media');
  const refusedIds = useStore(
    useSync().outbox.store,
    useShallow(({ operations }) =>
      listUnsentChanges(operations)
        .filter(({ operation }) => isRejected(operation))
        .flatMap(({ uploads }) => uploads.map(upload => upload.change.rowId)),
    ),
  );
  const rows = useMemo(
    () => view.rows.filter(row => !refusedIds.includes(row.id)),
    [view.rows, refusedIds],
  );
  return { ...view, rows };
}
