import { unwrapReply } from '../../../shared/api/client';
import type { FileVersion } from '../../../shared/navigation/documentRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { useRow } from '../../../shared/sync/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import type { ProjectView } from '../../projects';
import { getFilePermissions } from '../domain/filePermissions';
import { useFileActions } from './useFileActions';
import { useFileStatus } from './useFileStatus';
import { useServerList } from './useServerList';

export function useVersionHistory(project: ProjectView, mediaId: string) {
  const navigation = useAppNavigation();
  const { api, userId } = useSync();
  const file = useRow(project.id, 'media', mediaId);
  const actions = useFileActions(project);
  const { items, error, refreshProps } = useServerList(
    queryKeys.projectResource(project.id, `versions/${mediaId}`),
    () => unwrapReply(api.GET('/media/{id}/versions', { params: { path: { id: mediaId } } })),
    file?.versionNumber,
  );
  const isReplaceable = file && getFilePermissions(project, file, userId).isReplaceable;
  return {
    file,
    versions: items,
    status: useFileStatus(mediaId),
    isDeleted: useIsAbsenceConfirmed(project.id, 'media', file ? [] : [mediaId]),
    error,
    refreshProps,
    newVersion: actions.newVersion,
    retryOperation: actions.retry,
    addVersion: isReplaceable ? () => actions.addVersion(file) : undefined,
    openVersion: (version: FileVersion) =>
      navigation.push('DocumentViewer', { projectId: project.id, mediaId, version }),
  };
}
