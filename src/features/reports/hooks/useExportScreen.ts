import { useCollection } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createFileName } from '../domain/reportRequest';
import { useSharedDownload } from './useSharedDownload';

export function useExportScreen(project: ProjectView) {
  const download = useSharedDownload(project.id);
  // The export holds only what the server has.
  const files = useCollection(project.id, 'media').rows.filter(file => !file.localFile);
  return {
    download,
    fileCount: files.length,
    totalBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    startExport: () =>
      download.start({
        route: `/projects/${project.id}/export`,
        name: createFileName(project.name, 'Export.zip'),
        mime: 'application/zip',
      }),
  };
}
