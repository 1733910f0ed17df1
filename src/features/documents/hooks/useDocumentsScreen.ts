import { useCallback, useMemo, useState } from 'react';
import type { Media } from '../../../shared/api/types';
import { isPhotoFile } from '../../../shared/files/fileKinds';
import { filterRows } from '../../../shared/filters/matching';
import { useListFilter } from '../../../shared/filters/useListFilter';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { MediaRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { useProjectFiles } from '../../../shared/sync/useProjectFiles';
import { createCategoryFilter, createRoomFilter, type ProjectView } from '../../projects';
import type { FileDetails } from '../domain/fileDetails';
import { sortByCaptureTime } from '../domain/photoGrid';
import { useFileActions } from './useFileActions';
import { usePhotoSelection } from './usePhotoSelection';
import { useUploadFlow } from './useUploadFlow';

function getOnlyId(ids: string[] = []): string | null {
  return ids.length === 1 ? ids[0]! : null;
}

export function useDocumentsScreen(project: ProjectView) {
  const projectId = project.id;
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useProjectFiles(projectId);
  const [kind, setKind] = useState<Media['kind']>('document');
  const rowsOfKind = useMemo(() => {
    const files = rows.filter(row => row.kind === kind);
    return kind === 'photo' ? sortByCaptureTime(files) : files;
  }, [rows, kind]);
  const fields = useMemo(
    () => [createRoomFilter(project), createCategoryFilter(project)],
    [project],
  );
  const filter = useListFilter<MediaRow>(`${projectId}/documents`, rowsOfKind, fields);

  const uploadFlow = useUploadFlow({
    projectId,
    initialDetails: {
      roomId: getOnlyId(filter.selection.room),
      categoryId: getOnlyId(filter.selection.category),
      visibility: 'everyone',
    },
    // The view and the filter change so that the new files are listed.
    onUpload(files, details) {
      setKind(files.every(isPhotoFile) ? 'photo' : 'document');
      if (filterRows<FileDetails>([details], fields, filter.selection).length === 0) filter.clear();
    },
  });

  const openFile = useCallback(
    ({ id: mediaId }: MediaRow) => navigation.navigate('DocumentViewer', { projectId, mediaId }),
    [navigation, projectId],
  );
  const openPhoto = useCallback(
    ({ id: mediaId }: MediaRow) => {
      const mediaIds = filter.rows.map(photo => photo.id);
      navigation.navigate('Gallery', {
        projectId,
        mediaIds,
        initialIndex: mediaIds.indexOf(mediaId),
      });
    },
    [navigation, projectId, filter.rows],
  );

  return {
    kind,
    setKind,
    filter,
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
    uploadFlow,
    fileActions: useFileActions(project),
    photoSelection: usePhotoSelection(project, filter.rows),
    openFile,
    openPhoto,
    openRecentlyDeleted: () => navigation.navigate('RecentlyDeleted', { projectId }),
  };
}
