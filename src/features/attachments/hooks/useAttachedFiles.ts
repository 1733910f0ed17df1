import { useSync } from '../../../shared/session/hooks';
import { useRowsById } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import { createPreviewRow, type DraftAttachment } from '../domain/draftAttachments';

/** Resolves attachments to rows by kind, in their order. */
export function useAttachedFiles(projectId: string, attachments: DraftAttachment[]) {
  const { userId } = useSync();
  const savedIds = attachments.flatMap(({ mediaId, file }) => (file ? [] : [mediaId]));
  const rowsById = useRowsById(projectId, 'media', savedIds);
  const absentIds = savedIds.filter(mediaId => !rowsById.has(mediaId));
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'media', absentIds);
  const rows = attachments.flatMap(({ mediaId, file }) =>
    file
      ? createPreviewRow({ mediaId, file }, { projectId, uploaderId: userId })
      : (rowsById.get(mediaId) ?? []),
  );
  return {
    photos: rows.filter(row => row.kind === 'photo'),
    documents: rows.filter(row => row.kind === 'document'),
    /** The files that were deleted or moved. */
    unavailableIds: isAbsenceConfirmed ? absentIds : [],
    isLoading: absentIds.length > 0 && !isAbsenceConfirmed,
  };
}
