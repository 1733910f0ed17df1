import { useStore } from 'zustand';
import { useKeptFileDownload } from '../../../shared/files/useCachedFile';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
import { useKeptSheets } from '../../../shared/sheets/useSheetImages';
import { useRow } from '../../../shared/sync/hooks';
import { useProjectList } from '../../projects';

function KeptFileDownload({ projectId, mediaId }: { projectId: string; mediaId: string }) {
  const file = useRow(projectId, 'media', mediaId);
  useKeptFileDownload(file);
  useKeptSheets(file);
  return null;
}

/** Downloads the current version of every kept file, whichever screen is open. It draws nothing. */
export function KeptFileDownloads() {
  const keptFiles = useStore(useDocumentCache().index, index => index.keptFiles);
  const { value: projects = [] } = useProjectList();
  return Object.entries(keptFiles)
    .filter(([, projectId]) => projects.some(project => project.id === projectId))
    .map(([mediaId, projectId]) => (
      <KeptFileDownload key={mediaId} projectId={projectId} mediaId={mediaId} />
    ));
}
