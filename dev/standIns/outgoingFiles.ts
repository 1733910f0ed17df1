import type {
  FileSaver,
  FileSharer,
  OutgoingFile,
  SystemViewer,
} from '../../src/shared/ports/outgoingFiles';
import { showToast } from '../../src/shared/ui/toast';
import { readBlob } from './fileStore';

async function createObjectUrl({ path, mime }: OutgoingFile): Promise<string> {
  return URL.createObjectURL(new Blob([await readBlob(path)], { type: mime }));
}

async function downloadFile(file: OutgoingFile): Promise<void> {
  const href = await createObjectUrl(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

async function copyToClipboard(text: string, toastMessage: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast(toastMessage);
}

/** A desktop browser has no share sheet: a shared file is downloaded and text is copied. */
export const browserFileSharer: FileSharer = {
  shareFile: downloadFile,
  async shareFiles(files) {
    for (const file of files) await downloadFile(file);
  },
  shareLink: url => copyToClipboard(url, 'Link copied'),
  shareText: text => copyToClipboard(text, 'Text copied'),
};

export const browserFileSaver: FileSaver = {
  async saveFile(file) {
    await downloadFile(file);
    return 'saved';
  },
};

export const browserSystemViewer: SystemViewer = {
  async openFile(file) {
    if (!file.mime.startsWith('text/')) return 'unsupported';
    const url = await createObjectUrl({ ...file, mime: 'text/plain' });
    return window.open(url) ? 'opened' : 'unsupported';
  },
};
