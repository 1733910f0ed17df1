import { DocumentViewerScreen, PhotoViewer } from '../features/documents';
import { PlanScreen } from '../features/plans';
import { defineScreen, viewerOptions, type ScreenProps } from '../shared/navigation/routes';
import { useRow } from '../shared/sync/hooks';

/** Chooses the viewer for a file. A given page or version of a plan opens whole, not as sheets. */
function FileScreen(props: ScreenProps<'DocumentViewer'>) {
  const { projectId, mediaId, version, pageNumber } = props.route.params;
  const file = useRow(projectId, 'media', mediaId);
  if (file?.kind === 'photo')
    return <PhotoViewer projectId={projectId} mediaIds={[mediaId]} initialIndex={0} />;
  const isEarlierVersion = version !== undefined && version.versionNumber !== file?.versionNumber;
  return file?.sheetSet && !isEarlierVersion && !pageNumber ? (
    <PlanScreen plan={file} />
  ) : (
    <DocumentViewerScreen {...props} />
  );
}

export const fileScreen = defineScreen('DocumentViewer', FileScreen, viewerOptions);
