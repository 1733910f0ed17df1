import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { IconButton, Text } from '../../../shared/ui';
import { usePhotoBatch } from '../hooks/usePhotoBatch';

/** Opens the project's camera. Its badge counts the photos that are not posted yet. */
export function BatchCameraButton({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  const photoCount = usePhotoBatch(projectId).batch?.photos.length ?? 0;
  return (
    <View>
      <IconButton
        icon={Camera}
        label={
          photoCount > 0
            ? `Shoot photos, ${formatCount(photoCount, 'photo')} to post`
            : 'Shoot photos'
        }
        onPress={() => navigation.navigate('BatchCamera', { projectId })}
      />
      {photoCount > 0 && (
        <View
          aria-hidden
          className="absolute right-0 top-0.5 min-w-[18px] items-center rounded-full bg-primary px-1"
          style={{ pointerEvents: 'none' }}
        >
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.1}>
            {photoCount}
          </Text>
        </View>
      )}
    </View>
  );
}
