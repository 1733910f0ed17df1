import { useIsFocused } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDateTime } from '../../../shared/format/dates';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Header, IconButton, LoadingState, Screen, Text } from '../../../shared/ui';
import { PhotoPager } from '../../documents';
import { AbsentItemState, ProjectGate, type ProjectView } from '../../projects';
import { PhotoStrip } from '../components/PhotoStrip';
import { useGalleryScreen } from '../hooks/useGalleryScreen';

type GalleryProps = ScreenProps<'Gallery'>;

function Gallery({ project, navigation, route }: GalleryProps & { project: ProjectView }) {
  const { photos, isLoading, error, retry, index, setIndex, currentPhoto, sharePhoto } =
    useGalleryScreen(route.params);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const close = () => navigation.goBack();

  if (!currentPhoto) {
    return (
      <Screen>
        <Header title="" />
        {isLoading ? (
          <LoadingState shape="cards" error={error} onRetry={retry} />
        ) : (
          <AbsentItemState projectId={project.id} />
        )}
      </Screen>
    );
  }
  const caption = [
    project.getPerson(currentPhoto.uploaderId).name,
    formatDateTime(currentPhoto.createdAt),
  ];
  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className="min-h-14 flex-row items-center gap-2"
        style={{ paddingLeft: insets.left + 8, paddingRight: insets.right + 8 }}
      >
        <IconButton icon={X} label="Close gallery" color="onPrimary" onPress={close} />
        <View className="flex-1 items-center">
          <Text role="heading" variant="heading" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {photos.length > 1 ? `${index + 1} of ${photos.length}` : 'Photo'}
          </Text>
          <Text
            variant="secondary"
            color="nightMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {caption.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton icon={Share} label="Share photo" color="onPrimary" onPress={sharePhoto} />
      </View>
      <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
      <View className="pt-3" style={{ paddingBottom: insets.bottom + 8 }}>
        {photos.length > 1 && height > width && (
          <PhotoStrip photos={photos} index={index} onIndexChange={setIndex} />
        )}
      </View>
    </View>
  );
}

export function GalleryScreen(props: GalleryProps) {
  return (
    <ProjectGate projectId={props.route.params.projectId}>
      {project => <Gallery project={project} {...props} />}
    </ProjectGate>
  );
}
