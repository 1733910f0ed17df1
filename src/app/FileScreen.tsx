import { DocumentViewerScreen } from '../features/documents';
import { PlanScreen } from '../features/plans';
import { defineScreen, viewerOptions, type ScreenProps } from '../shared/navigation/routes';
import { useRow } from '../shared/sync/hooks';

/** Opens a plan as its sheets. Any other file, and a given page or version of a plan, opens whole. */
function FileScreen(props: ScreenProps<'DocumentViewer'>) {
  const { projectId, mediaId, version, pageNumber } = props.route.params;
  const file = useRow(projectId, 'media', mediaId);
  const isEarlierVersion = version !== undefined && version.versionNumber !== file?.versionNumber;
  return file?.sheetSet && !isEarlierVersion && !pageNumber ? (
    <PlanScreen plan={file} />
  ) : (
    <DocumentViewerScreen {...props} />
  );
}

export const fileScreen = defineScreen('DocumentViewer', FileScreen, viewerOptions);
