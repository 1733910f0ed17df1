import { useState } from 'react';
import { hasStatus } from '../../../shared/api/errors';
import { useCachedFile } from '../../../shared/files/useCachedFile';
import { useSheetImage, useSheetImages } from '../../../shared/sheets/useSheetImages';
import type { PlanSheet } from '../domain/planRows';

export type ComparisonView = 'earlier' | 'overlay' | 'later';

export function useSheetComparison({ plan, sheet }: PlanSheet) {
  const images = useSheetImages(plan);
  const [earlierVersion, setEarlierVersion] = useState(sheet.versionNumber - 1);
  const [view, setView] = useState<ComparisonView>('overlay');
  const files = {
    overlay: useCachedFile(images.locateComparison(sheet, earlierVersion, 'overlay')),
    earlier: useCachedFile(images.locateComparison(sheet, earlierVersion, 'earlier')),
    later: useSheetImage(plan, sheet),
  };
  const { uri, error, retry } = files[view];
  return {
    /** The newest first. */
    earlierVersions: Array.from(
      { length: sheet.versionNumber - 1 },
      (_version, index) => sheet.versionNumber - 1 - index,
    ),
    earlierVersion,
    setEarlierVersion,
    view,
    setView,
    uri,
    error,
    isSheetAbsent: hasStatus(error, 404),
    retry: () => void retry(),
  };
}
