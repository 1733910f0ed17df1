import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { errorCodes as viewerErrorCodes, viewDocument } from '@react-native-documents/viewer';
import { Share as TextShare } from 'react-native';
import Share from 'react-native-share';
import type { FileSaver, FileSharer, OutgoingFile, SystemViewer } from '../ports/outgoingFiles';
import { removeIfPresent, resolvePath, toFileUri } from './fileStore';

const MAX_FILE_NAME_BYTES = 255;
/** Android exposes only the cache directory to other apps. */
const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/**
 * Replaces path separators and colons, and shortens the part before the extension to the file
 * system's limit. On Android, react-native-fs parses a path with a colon as a URI with a scheme.
 */
function toFileSystemName(name: string): string {
  const characters = [...name.replace(/[/\\:]/g, '-')];
  const extension = characters.splice(Math.max(0, characters.lastIndexOf('.'))).join('');
  const isTooLong = () => countUtf8Bytes(characters.join('') + extension) > MAX_FILE_NAME_BYTES;
  while (characters.length > 0 && isTooLong()) characters.pop();
  return characters.join('') + extension;
}

/**
 * Copies a file into `directory` under its display name, and returns the copy's URI. Other apps
 * take the name from the path.
 */
async function copyUnderName({ path, name }: OutgoingFile, directory: string): Promise<string> {
  const copyPath = `${directory}/${toFileSystemName(name)}`;
  await mkdir(directory);
  await copyFile(resolvePath(path), copyPath);
  return toFileUri(copyPath);
}

/** Replaces the previous copies with one of `file`. */
async function createNamedCopy(file: OutgoingFile): Promise<string> {
  await removeIfPresent(OUTGOING_DIRECTORY);
  return copyUnderName(file, OUTGOING_DIRECTORY);
}

function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

async function shareText(text: string): Promise<void> {
  await TextShare.share({ message: text });
}

export const nativeFileSharer: FileSharer = {
  async shareFile(file) {
    await Share.open({ url: await createNamedCopy(file), type: file.mime, failOnCancel: false });
  },
  async shareFiles(files) {
    await removeIfPresent(OUTGOING_DIRECTORY);
    const urls: string[] = [];
    // Each file has its own directory, because names can repeat.
    for (const [index, file] of files.entries())
      urls.push(await copyUnderName(file, `${OUTGOING_DIRECTORY}/${index}`));
    await Share.open({ urls, failOnCancel: false });
  },
  shareLink: shareText,
  shareText,
};

export const nativeFileSaver: FileSaver = {
  async saveFile(file) {
    const sourceUri = await createNamedCopy(file);
    try {
      const [result] = await saveDocuments({
        sourceUris: [sourceUri],
        fileName: file.name,
        mimeType: file.mime,
        copy: true,
      });
      return result.error ? 'denied' : 'saved';
    } catch (error) {
      return hasErrorCode(error, errorCodes.OPERATION_CANCELED) ? 'cancelled' : 'denied';
    }
  },
};

export const nativeSystemViewer: SystemViewer = {
  async openFile(file) {
    const uri = await createNamedCopy(file);
    try {
      await viewDocument({ uri, mimeType: file.mime, headerTitle: file.name });
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE)) return 'unsupported';
      throw error;
    }
  },
};
