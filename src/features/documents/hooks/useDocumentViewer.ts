import { useStore } from 'zustand';
import { findLatestEntry } from '../../../shared/files/eviction';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
import type { FileVersion } from '../../../shared/navigation/documentRoutes';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSource, useRow } from '../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../shared/sync/useIsAbsenceConfirmed';
import type { ProjectView } from '../../projects';
import { getVersionCredit } from '../domain/versions';
import { useFileActions } from './useFileActions';

export function useDocumentViewer(
  project: ProjectView,
  { navigation, route }: ScreenProps<'DocumentViewer'>,
) {
  const { mediaId, version } = route.params;
  const { cache, puller } = useSync();
  const currentFile = useRow(project.id, 'media', mediaId);
  const { error } = useCachedSource(cache.getProjectSources(project.id).collections.media);
  const cachedEntry = useStore(useDocumentCache().index, ({ entries }) =>
    findLatestEntry(entries, mediaId),
  );
  const isEarlierVersion = Boolean(version && version.versionNumber !== currentFile?.versionNumber);
  const file = currentFile && isEarlierVersion ? { ...currentFile, ...version } : currentFile;

  /** The earlier version that the phone holds while the shown one cannot be downloaded. */
  function getFallbackVersion(): FileVersion | undefined {
    if (!file || cachedEntry?.mime !== file.mime) return undefined;
    const { versionNumber, sizeBytes } = cachedEntry;
    if (versionNumber >= file.versionNumber) return undefined;
    return { versionNumber, sizeBytes, fileName: file.fileName, mime: file.mime };
  }

  return {
    file,
    credit: currentFile && getVersionCredit(currentFile, isEarlierVersion ? version : undefined),
    isEarlierVersion,
    fallbackVersion: getFallbackVersion(),
    isDeleted: useIsAbsenceConfirmed(project.id, 'media', currentFile ? [] : [mediaId]),
    error,
    actions: useFileActions(project, () => navigation.goBack()),
    retry: () => void puller.pullProject(project.id),
    /** Undefined shows the current version. */
    showVersion: (nextVersion?: FileVersion) => navigation.setParams({ version: nextVersion }),
  };
}
