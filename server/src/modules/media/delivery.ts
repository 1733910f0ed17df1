import formatContentDisposition from 'content-disposition';
import type { Response } from 'express';
import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';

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

/** Streams a file as a download under its name. */
export function sendDownload(
  context: Context,
  response: Response,
  { fileName, storageKey, mime }: Pick<MediaRow, 'fileName' | 'storageKey' | 'mime'>,
): void {
  // An ASCII fallback puts every other name, Latin-1 too, into the UTF-8 `filename*` parameter.
  const fallback = fileName.replace(/[^ -~]/gu, '_');
  response.setHeader('Content-Disposition', formatContentDisposition(fileName, { fallback }));
  sendBlob(context, response, storageKey, mime);
}
