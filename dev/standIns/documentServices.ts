import type { DocumentServices, OutgoingFile } from '../../src/shared/ports/documentServices';
import { showToast } from '../../src/shared/ui/toast';
import { BrowserPdfView } from './BrowserPdfView';
import { chooseFiles } from './chooseFiles';
import { readBlob } from './fileStore';

async function createObjectUrl({ path, mime }: OutgoingFile): Promise<string> {
  return URL.createObjectURL(new Blob([await readBlob(path)], { type: mime }));
}

async function downloadFile(file: OutgoingFile): Promise<void> {
  const href = await createObjectUrl(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

/** A desktop browser has no share sheet: a shared file is downloaded and a link is copied. */
export const documentServices: DocumentServices = {
  documentPicker: { pickDocuments: ({ isMultiple }) => chooseFiles({ multiple: isMultiple }) },
  fileSharer: {
    shareFile: downloadFile,
    async shareLink(url) {
      await navigator.clipboard.writeText(url);
      showToast('Link copied');
    },
  },
  fileSaver: {
    async saveFile(file) {
      await downloadFile(file);
      return 'saved';
    },
  },
  systemViewer: {
    async openFile(file) {
      if (!file.mime.startsWith('text/')) return 'unsupported';
      const url = await createObjectUrl({ ...file, mime: 'text/plain' });
      return window.open(url) ? 'opened' : 'unsupported';
    },
  },
  PdfView: BrowserPdfView,
};
