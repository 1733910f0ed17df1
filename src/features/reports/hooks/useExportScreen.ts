import { indexRows } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { canRead, type ProjectView } from '../../projects';
import { formatUnsentWork } from '../domain/omissions';
import { createFileName } from '../domain/reportRequest';
import { useSharedDownload } from './useSharedDownload';
import { useUnsentOperations } from './useUnsentOperations';

export function useExportScreen(project: ProjectView, audience: 'team' | 'client') {
  const download = useSharedDownload(project.id);
  const unsentOperations = useUnsentOperations(project.id);
  const tasks = useCollection(project.id, 'tasks').rows;
  const allFiles = useCollection(project.id, 'media').rows;
  const getItemName = (rowId: string) =>
    indexRows(tasks).get(rowId)?.title ?? indexRows(allFiles).get(rowId)?.fileName;
  // The export holds only what the server has.
  const files = allFiles.filter(file => !file.localFile && canRead(audience, file.visibility));
  return {
    download,
    unsentWorkMessage: formatUnsentWork(unsentOperations, ({ change }) =>
      getItemName(change.rowId),
    ),
    fileCount: files.length,
    totalBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    startExport: () =>
      download.start({
        route: `/projects/${project.id}/export?audience=${audience}`,
        name: createFileName(
          project.name,
          audience === 'client' ? 'Client packet.zip' : 'Export.zip',
        ),
        mime: 'application/zip',
      }),
  };
}
