import { v4 as generateUuid } from 'uuid';
import type { LocalFile } from '../../../shared/ports/fileStore';

// Route parameters must be serializable, so a screen receives an id in place of a callback.
const resolvers = new Map<string, (files: LocalFile[]) => void>();

/** Calls `openScreen` with a new request id, and resolves the files that the screen returns. */
export function requestPhotos(openScreen: (requestId: string) => void): Promise<LocalFile[]> {
  const requestId = generateUuid();
  return new Promise(resolve => {
    resolvers.set(requestId, resolve);
    openScreen(requestId);
  });
}

/** Only the first call for a `requestId` has an effect. */
export function resolvePhotoRequest(requestId: string, files: LocalFile[]): void {
  resolvers.get(requestId)?.(files);
  resolvers.delete(requestId);
}
