import type { Response } from 'express';
import type { Context } from '../../context.js';

/** Streams a blob, with support for Range requests. */
export function sendBlob(
  { blobStore }: Context,
  response: Response,
  key: string,
  mime: string,
): void {
  // `setHeader` keeps Express from adding a charset, which is unknown for text files.
  response.setHeader('Content-Type', mime);
  response.sendFile(blobStore.getPath(key), { cacheControl: false, dotfiles: 'allow' });
}
