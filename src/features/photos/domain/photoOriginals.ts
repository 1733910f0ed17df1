import { v4 as generateUuid } from 'uuid';
import { formatPhotoName } from '../../../shared/files/fileNames';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { listKeys, readJson, writeJson } from '../../../shared/ports/keyValueStore';
import type { CoreServices } from '../../../shared/ports/services';
import { storagePaths } from '../../../shared/sync/keys';
import type { PhotoEdit } from './photoEdit';

/** The image that an edit starts from. */
export interface PhotoOriginal {
  uri: string;
  name: string;
  mime: string;
  /** Set for a shot, and for a photo that was written before. Otherwise its EXIF data is read. */
  takenAt?: string;
  /** True for a captured or picked file, which the app has to move or remove. */
  isTemporary: boolean;
  /** True for a file that stays in use elsewhere, so that the result must be a new file. */
  isReadOnly?: boolean;
  /** Set when the original is already retained. */
  retainedPath?: string;
  /** The edit that was last saved. */
  edit?: PhotoEdit;
}

/** Describes the temporary file that the camera has just captured. */
export function createShot(uri: string): PhotoOriginal {
  const now = new Date();
  const name = `${formatPhotoName(now)}.jpg`;
  return { uri, name, mime: 'image/jpeg', takenAt: now.toISOString(), isTemporary: true };
}

interface OriginalRecord {
  photoPath: string;
  retainedPath: string;
  edit?: PhotoEdit;
}

/**
 * Retains the original of each photo that is not sent yet, so that editing it again starts from
 * every pixel and adds no second lossy encode. Originals are cache: signing out erases them.
 */
export class PhotoOriginals {
  private readonly directory: string;

  constructor(
    private readonly services: Pick<CoreServices, 'files' | 'storage'>,
    userId: string,
  ) {
    this.directory = `${storagePaths.cache(userId)}/photo-originals`;
  }

  /** Records that `photo` was rendered from `original` with `edit`. */
  async retain(photo: LocalFile, original: PhotoOriginal, edit?: PhotoEdit): Promise<void> {
    const { files, storage } = this.services;
    if (!original.isTemporary && !original.retainedPath) return;
    // iOS decides how to load a local file from its extension, and then detects the real format.
    const retainedPath = original.retainedPath ?? `${this.directory}/${generateUuid()}.jpg`;
    // The record comes first, so that no interruption leaves a file without one.
    await writeJson(storage, this.getKey(photo), { photoPath: photo.path, retainedPath, edit });
    if (original.isTemporary) await files.importFile(original.uri, retainedPath);
  }

  /** Returns the retained original of `photo`, or else `photo` itself. */
  async find(photo: LocalFile): Promise<PhotoOriginal> {
    const { files, storage } = this.services;
    const { name, mime, takenAt } = photo;
    const description = { name, mime, takenAt, isTemporary: false };
    const record = await readJson<OriginalRecord>(storage, this.getKey(photo));
    const retainedUri = record && (await files.getUri(record.retainedPath));
    if (retainedUri)
      return {
        ...description,
        uri: retainedUri,
        retainedPath: record.retainedPath,
        edit: record.edit,
      };
    const uri = await files.getUri(photo.path);
    if (!uri) throw new Error(`No file is stored at photo.path "${photo.path}"`);
    return { ...description, uri };
  }

  /** Removes the originals whose photos were all sent or discarded. */
  async removeUnused(): Promise<void> {
    const { files, storage } = this.services;
    const usedPaths = new Set<string>();
    const unusedRecords = new Map<string, OriginalRecord>();
    for (const key of await listKeys(storage, `${this.directory}/`)) {
      const record = await readJson<OriginalRecord>(storage, key);
      if (!record) continue;
      if (await files.getUri(record.photoPath)) usedPaths.add(record.retainedPath);
      else unusedRecords.set(key, record);
    }
    for (const [key, { retainedPath }] of unusedRecords) {
      if (!usedPaths.has(retainedPath)) await files.remove(retainedPath);
      await storage.removeMany([key]);
    }
  }

  private getKey(photo: LocalFile): string {
    return `${this.directory}/${photo.path}`;
  }
}
