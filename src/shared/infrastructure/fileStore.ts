import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { postMultipart } from '../api/multipart';
import type { FileStore } from '../ports/fileStore';
import { downloadToFile } from './download';
import { detectSuspension } from './suspension';

export function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/kingpost/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const targetPath = resolvePath(path);
    await createParentDirectory(targetPath);
    await moveFile(toAbsolutePath(sourceUri), targetPath);
    return (await stat(targetPath)).size;
  },

  async getUri(path) {
    return (await exists(resolvePath(path))) ? toFileUri(resolvePath(path)) : null;
  },

  remove: path => removeIfPresent(resolvePath(path)),

  async download(request) {
    const targetPath = resolvePath(request.path);
    const partialPath = `${targetPath}.partial`;
    await createParentDirectory(targetPath);
    try {
      const info = await downloadToFile(request, partialPath);
      const replyHeaders = new Headers(info.headers as Record<string, string>);
      const reply = {
        status: info.status,
        body: '',
        getHeader: (name: string) => replyHeaders.get(name),
      };
      if (reply.status !== 200) return { ...reply, body: await readFile(partialPath) };
      request.verifyContent(reply, (await stat(partialPath)).size);
      await removeIfPresent(targetPath);
      await moveFile(partialPath, targetPath);
      return reply;
    } finally {
      await removeIfPresent(partialPath);
    }
  },

  upload: request =>
    detectSuspension(() =>
      postMultipart(request, form =>
        form.append('file', {
          uri: toFileUri(resolvePath(request.path)),
          name: 'file',
          type: 'application/octet-stream',
        }),
      ),
    ),
};
