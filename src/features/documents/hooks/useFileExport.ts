import { unwrapReply } from '../../../shared/api/client';
import { locateMedia } from '../../../shared/files/mediaLocations';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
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

  async function prepareFile(file: MediaRow): Promise<OutgoingFile> {
    const isCached = await services.files.getUri(locateMedia(userId, file, 'content').path);
    if (!isCached) showToast(`Getting “${file.fileName}”…`);
    return { path: await documentCache.fetchContent(file), name: file.fileName, mime: file.mime };
  }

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
    shareLink: withErrorToast(async ({ id }: MediaRow) => {
      const link = await unwrapReply(api.POST('/media/{id}/share', { params: { path: { id } } }));
      await services.fileSharer.shareLink(link.url);
    }),
  };
}
