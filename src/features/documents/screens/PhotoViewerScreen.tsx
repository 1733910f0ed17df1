import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useWindowDimensions, View } from 'react-native';
import { formatDateTime } from '../../../shared/format/dates';
import { formatNumber } from '../../../shared/format/text';
import type { RootRoutes, ScreenProps } from '../../../shared/navigation/routes';
import { Header, IconButton, LoadingState, Screen, Text } from '../../../shared/ui';
import { DarkScreen } from '../../photos';
import { AbsentItemState, ProjectGate, type ProjectView } from '../../projects';
import { FileSheets } from '../components/FileSheets';
import { PhotoDetails } from '../components/photoViewer/PhotoDetails';
import { PhotoPager } from '../components/photoViewer/PhotoPager';
import { PhotoStrip } from '../components/photoViewer/PhotoStrip';
import { usePhotoViewer } from '../hooks/usePhotoViewer';

/** The strip is not virtualized, and a short screen needs its height for the photo. */
const MAX_STRIP_PHOTO_COUNT = 12;
const MIN_STRIP_SCREEN_HEIGHT = 660;

/** A screen reader takes over swipes, so it pages with these actions. */
const PAGING_ACTIONS = [
  { name: 'next', label: 'Next photo' },
  { name: 'previous', label: 'Previous photo' },
];

type ViewerParams = RootRoutes['Gallery'];

function ViewerContent({ project, params }: { project: ProjectView; params: ViewerParams }) {
  const viewer = usePhotoViewer(project, params);
  const { photos, index, showPhotoAt, fileActions } = viewer;
  const { width, height } = useWindowDimensions();
  const photo = photos[index];
  if (!photo) {
    return (
      <Screen>
        <Header title="" />
        {viewer.isDeleted ? (
          <AbsentItemState projectId={project.id} />
        ) : (
          <LoadingState shape="cards" error={viewer.error} onRetry={viewer.retry} />
        )}
      </Screen>
    );
  }
  const hasSeveral = photos.length > 1;
  const hasStrip =
    hasSeveral && photos.length <= MAX_STRIP_PHOTO_COUNT && height >= MIN_STRIP_SCREEN_HEIGHT;
  return (
    <DarkScreen>
      <View className="min-h-14 flex-row items-center gap-2 px-2">
        <IconButton icon={X} label="Close gallery" color="onPrimary" onPress={viewer.close} />
        <View className="flex-1 items-center">
          <Text
            role="heading"
            variant="heading"
            color="onPrimary"
            maxFontSizeMultiplier={1.4}
            accessibilityActions={hasSeveral ? PAGING_ACTIONS : undefined}
            onAccessibilityAction={({ nativeEvent }) =>
              showPhotoAt(nativeEvent.actionName === 'next' ? index + 1 : index - 1)
            }
          >
            {hasSeveral ? `${formatNumber(index + 1)} of ${formatNumber(photos.length)}` : 'Photo'}
          </Text>
          <Text
            variant="secondary"
            color="nightMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {formatDateTime(photo.takenAt)}
          </Text>
        </View>
        <IconButton
          icon={Ellipsis}
          label="File actions"
          color="onPrimary"
          onPress={() => fileActions.selectFile(photo)}
        />
      </View>
      <View className={`flex-1 ${width > height ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <PhotoPager photos={photos} index={index} onIndexChange={showPhotoAt} />
          {hasStrip && <PhotoStrip photos={photos} index={index} onIndexChange={showPhotoAt} />}
        </View>
        <PhotoDetails row={photo} actions={fileActions} />
      </View>
      <FileSheets actions={fileActions} />
    </DarkScreen>
  );
}

/** The app's only viewer for photos. */
export function PhotoViewer(params: ViewerParams) {
  return (
    <ProjectGate projectId={params.projectId}>
      {project => <ViewerContent project={project} params={params} />}
    </ProjectGate>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'Gallery'>) {
  return <PhotoViewer {...route.params} />;
}
