import pLimit from 'p-limit';
import { v4 as generateUuid } from 'uuid';
import type { FileStore, LocalFile } from '../../../shared/ports/fileStore';
import type { BatchDetails, BatchPhoto, PhotoBatch } from './photoBatch';

interface PhotoBatchDependencies {
  draft: {
    readDraft: () => Promise<PhotoBatch | undefined>;
    saveDraft: (batch: PhotoBatch) => Promise<void>;
    clearDraft: () => Promise<void>;
  };
  files: Pick<FileStore, 'remove'>;
  /** Renders a capture at the default size, and takes it over as the result's original. */
  renderCapture: (capture: LocalFile) => Promise<LocalFile | undefined>;
  onChange: (batch: PhotoBatch) => void;
}

// The limits span all instances, because rendering outlasts the screen that started it.
const runUpdate = pLimit(1);
const runRendering = pLimit(1);

/**
 * A project's batch, stored as a draft. A capture is stored first and rendered afterwards, so the
 * shutter does not wait and a restart loses nothing.
 */
export class PhotoBatchStore {
  constructor(private readonly dependencies: PhotoBatchDependencies) {}

  async readBatch(): Promise<PhotoBatch> {
    return (await this.dependencies.draft.readDraft()) ?? { photos: [] };
  }

  addPhotos(files: LocalFile[], { isRendered }: Pick<BatchPhoto, 'isRendered'>): Promise<void> {
    const newPhotos = files.map(file => ({ mediaId: generateUuid(), file, isRendered }));
    return this.updateBatch(batch => ({ ...batch, photos: [...batch.photos, ...newPhotos] }));
  }

  saveDetails(details: BatchDetails): Promise<void> {
    return this.updateBatch(batch => ({ ...batch, details }));
  }

  updatePhoto(mediaId: string, changes: Partial<BatchPhoto>): Promise<void> {
    return this.updateBatch(batch => ({
      ...batch,
      photos: batch.photos.map(photo =>
        photo.mediaId === mediaId ? { ...photo, ...changes } : photo,
      ),
    }));
  }

  /** Resolves once every photo that is in the batch now has been rendered. */
  renderCaptures(): Promise<void> {
    return runRendering(async () => {
      for (const { mediaId, file, isRendered } of (await this.readBatch()).photos) {
        if (isRendered) continue;
        const renderedFile = await this.dependencies.renderCapture(file);
        await this.updatePhoto(mediaId, { file: renderedFile ?? file, isRendered: true });
      }
    });
  }

  /** Removes the photos and their files. It waits for a rendering, which could be reading one. */
  discardPhotos(mediaIds: string[]): Promise<void> {
    return runRendering(async () => {
      const isDiscarded = (photo: BatchPhoto) => mediaIds.includes(photo.mediaId);
      const discardedPhotos = (await this.readBatch()).photos.filter(isDiscarded);
      await this.updateBatch(batch => ({
        ...batch,
        photos: batch.photos.filter(photo => !isDiscarded(photo)),
      }));
      for (const { file } of discardedPhotos) await this.dependencies.files.remove(file.path);
    });
  }

  /** Passes the rendered photos to `enqueuePhotos`, and empties the batch unless that fails. */
  async submitPhotos(enqueuePhotos: (photos: BatchPhoto[]) => Promise<void>): Promise<void> {
    await this.renderCaptures();
    await this.updateBatch(async ({ photos }) => {
      await enqueuePhotos(photos);
      return { photos: [] };
    });
  }

  private updateBatch(update: (batch: PhotoBatch) => PhotoBatch | Promise<PhotoBatch>) {
    const { draft, onChange } = this.dependencies;
    return runUpdate(async () => {
      const batch = await update(await this.readBatch());
      await (batch.photos.length > 0 ? draft.saveDraft(batch) : draft.clearDraft());
      onChange(batch);
    });
  }
}
