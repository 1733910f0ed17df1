import type { Media, Sheet } from '../api/types';
import { queueThumbnailDownload } from '../files/downloadQueue';
import type { FileLocation } from '../files/mediaLocations';
import type { FileStore } from '../ports/fileStore';
import { storagePaths } from '../sync/keys';
import type { SyncClient } from '../sync/syncClient';

export type PlanReference = Pick<Media, 'id' | 'projectId'>;
type SheetVersion = Pick<Sheet, 'id' | 'versionNumber'>;
type ImageSize = 'full' | 'thumbnail';

/** The images of one plan's sheets on the phone. It holds the latest downloaded version of each. */
export class SheetImages {
  constructor(
    private readonly files: FileStore,
    private readonly sync: Pick<SyncClient, 'userId' | 'transport'>,
    private readonly plan: PlanReference,
  ) {}

  locateImage(sheet: SheetVersion, size: ImageSize): Required<FileLocation> {
    return this.locateFile(sheet, size, `image?version=${sheet.versionNumber}&size=${size}`);
  }

  /** An image for the comparison of `sheet` with an earlier version. It is removed with `sheet`. */
  locateComparison(sheet: SheetVersion, earlierVersion: number, view: 'overlay' | 'earlier') {
    const route =
      view === 'overlay'
        ? `comparison?version=${sheet.versionNumber}&earlierVersion=${earlierVersion}`
        : `image?version=${earlierVersion}`;
    return this.locateFile(sheet, `${view}-${earlierVersion}`, route);
  }

  /** Downloads a sheet unless the phone has it. The full image replaces its earlier versions. */
  async fetchImage(sheet: SheetVersion, size: ImageSize): Promise<void> {
    const location = this.locateImage(sheet, size);
    if (await this.files.getUri(location.path)) return;
    const { signal } = new AbortController();
    await queueThumbnailDownload(location.path, signal, () =>
      this.sync.transport.download(location),
    );
    if (size !== 'full') return;
    for (let versionNumber = 1; versionNumber < sheet.versionNumber; versionNumber++) {
      await this.files.remove(this.getDirectory({ id: sheet.id, versionNumber }));
    }
  }

  /** Finds the full image of an earlier version of `sheet`, which is better than none offline. */
  async findEarlierImage(sheet: SheetVersion) {
    for (let versionNumber = sheet.versionNumber - 1; versionNumber >= 1; versionNumber--) {
      const uri = await this.files.getUri(
        this.locateImage({ id: sheet.id, versionNumber }, 'full').path,
      );
      if (uri) return { uri, versionNumber };
    }
    return null;
  }

  private getDirectory({ id, versionNumber }: SheetVersion): string {
    const planDirectory = storagePaths.mediaCache(
      this.sync.userId,
      this.plan.projectId,
      this.plan.id,
    );
    return `${planDirectory}/sheets/${id}/${versionNumber}`;
  }

  private locateFile(sheet: SheetVersion, name: string, route: string): Required<FileLocation> {
    return {
      path: `${this.getDirectory(sheet)}/${name}.bin`,
      route: `/media/${this.plan.id}/sheets/${sheet.id}/${route}`,
    };
  }
}
