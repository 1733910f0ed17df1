import { useQuery } from '@tanstack/react-query';
import type { Media, Sheet } from '../api/types';
import { queueKeptFile } from '../files/downloadQueue';
import { useCachedFile } from '../files/useCachedFile';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { queryKeys } from '../sync/keys';
import { SheetImages, type PlanReference } from './sheetImages';

export function useSheetImages(plan: PlanReference): SheetImages {
  return new SheetImages(useServices().files, useSync(), plan);
}

export function useSheetThumbnail(plan: PlanReference, sheet: Sheet | undefined) {
  const images = useSheetImages(plan);
  return useCachedFile(sheet && images.locateImage(sheet, 'thumbnail'));
}

/** Returns a sheet's full image. While its download fails, `earlierImage` is one that the phone has. */
export function useSheetImage(plan: PlanReference, sheet: Sheet | undefined) {
  const images = useSheetImages(plan);
  const location = sheet && images.locateImage(sheet, 'full');
  const file = useCachedFile(location, {
    fetchContent: sheet && (() => images.fetchImage(sheet, 'full')),
  });
  const { data } = useQuery({
    queryKey: [...queryKeys.file(location?.path ?? ''), 'earlier'],
    queryFn: () => images.findEarlierImage(sheet!),
    enabled: file.error !== null,
    gcTime: 0,
  });
  return { ...file, earlierImage: (file.error && data) ?? undefined };
}

/** Downloads every sheet of a file with "Keep on this phone", and returns whether all have arrived. */
export function useKeptSheets(file: Media | undefined): boolean {
  const { files } = useServices();
  const sync = useSync();
  const sheets = file?.sheetSet?.items ?? [];
  const images = file && new SheetImages(files, sync, file);
  const lastSheet = sheets.at(-1);
  const { uri } = useCachedFile(lastSheet && images?.locateImage(lastSheet, 'full'), {
    isInBackground: true,
    async fetchContent() {
      for (const size of ['thumbnail', 'full'] as const) {
        for (const sheet of sheets) await queueKeptFile(() => images!.fetchImage(sheet, size));
      }
    },
  });
  return lastSheet ? uri !== undefined : file?.sheetSet?.status !== 'pending';
}
