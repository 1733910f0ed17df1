import type { LocalFile } from '../ports/fileStore';

/** Whether the server will store a picked file as a photo. Pickers also label CAD drawings `image/…`. */
export function isPhotoFile({ mime }: Pick<LocalFile, 'mime'>): boolean {
  return /^image\/(jpe?g|png|webp|gif|hei[cf])/.test(mime);
}
