import { unwrapReply } from '../../../shared/api/client';
import { locateMedia } from '../../../shared/files/mediaLocations';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
import { formatCount } from '../../../shared/format/text';
import type { OutgoingFile } from '../../../shared/ports/outgoingFiles';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import { openOrShare, saveOrShare } from '../domain/outgoingFiles';

/** The actions that pass a file to another app. Each downloads the file first if necessary. */
export function useFileExport() {
  const services = useServices();
  const { api, userId } = useSync();
  const documentCache = useDocumentCache();

  async function prepareFiles(files: MediaRow[]): Promise<OutgoingFile[]> {
    const uris = await Promise.all(
      files.map(file => services.files.getUri(locateMedia(userId, file, 'content').path)),
    );
    const subject =
      files.length > 1 ? formatCount(files.length, 'photo') : `“${files[0]?.fileName}”`;
    if (uris.includes(null)) showToast(`Getting ${subject}…`);
    return Promise.all(
      files.map(async file => ({
        path: await documentCache.fetchContent(file),
        name: file.fileName,
        mime: file.mime,
      })),
    );
  }

  const prepareFile = async (file: MediaRow) => (await prepareFiles([file]))[0]!;

  return {
    openInApp: withErrorToast(async (file: MediaRow) =>
      openOrShare(services, await prepareFile(file)),
    ),
    download: withErrorToast(async (file: MediaRow) => {
      if (await saveOrShare(services, await prepareFile(file))) showToast('Saved to your device');
    }),
    shareFile: withErrorToast(async (file: MediaRow) =>
      services.fileSharer.shareFile(await prepareFile(file)),
    ),
    shareFiles: withErrorToast(async (files: MediaRow[]) =>
      services.fileSharer.shareFiles(await prepareFiles(files)),
    ),
    shareLink: withErrorToast(async ({ id }: MediaRow) => {
      const link = await unwrapReply(api.POST('/media/{id}/share', { params: { path: { id } } }));
      await services.fileSharer.shareLink(link.url);
    }),
  };
}
