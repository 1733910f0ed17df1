import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { Pressable, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { formatCount } from '../../../../shared/format/text';
import { Icon, Text } from '../../../../shared/ui';
import type { CameraSession } from '../../domain/cameraSession';
import type { CameraControls } from '../../hooks/useCamera';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { ShotThumbnail } from '../ShotThumbnail';
import { CameraButton } from './CameraButton';

const FLASH_CAPTIONS = { off: 'Off', on: 'On', auto: 'Auto' };

const newShotEntrance = ZoomIn.duration(180);

interface BarProps {
  session: CameraSession;
  controls: CameraControls;
}

/** Close, flash and grid: above the viewfinder, or left of it in landscape. */
export function SettingsBar({ session, controls }: BarProps) {
  const { flashMode, iconRotation } = controls;
  return (
    <View className={`items-center gap-2 ${useIsLandscape() ? 'w-24 py-4' : 'h-14 flex-row px-4'}`}>
      <CameraButton icon={X} label="Close camera" onPress={session.close} />
      <View className="flex-1" />
      <CameraButton
        icon={flashMode === 'off' ? ZapOff : Zap}
        label={`Flash: ${flashMode}`}
        caption={FLASH_CAPTIONS[flashMode]}
        isActive={flashMode !== 'off'}
        isDisabled={!controls.hasFlash}
        rotation={iconRotation}
        onPress={controls.cycleFlashMode}
      />
      <CameraButton
        icon={Grid}
        label="Grid"
        role="switch"
        isActive={controls.isGridVisible}
        onPress={controls.toggleGrid}
      />
    </View>
  );
}

function ReviewButton({
  uri,
  count,
  onPress,
}: {
  uri: string | undefined;
  count: number;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={`Next: review ${formatCount(count, 'photo')}`}
      onPress={() => onPress()}
      className="w-[52px] items-center active:opacity-70"
    >
      <Animated.View key={count} entering={newShotEntrance}>
        <ShotThumbnail uri={uri} className="h-[52px] w-[52px] border-white" />
      </Animated.View>
      <View className="absolute -bottom-3 w-[60px] flex-row items-center justify-center rounded-full bg-primary py-1 pl-1">
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.1}>
          Next
        </Text>
        <Icon icon={ChevronRight} color="onPrimary" size={14} />
      </View>
    </Pressable>
  );
}

/** The library or the shots so far, the shutter, and the camera switch. */
export function ShutterBar({ session, controls }: BarProps) {
  const { shotCount, lastShotUri, limit = Infinity } = session;
  const isShutterDisabled = !controls.isStarted || controls.isCapturing || shotCount >= limit;
  return (
    <View
      className={`items-center justify-around ${useIsLandscape() ? 'w-24 flex-col-reverse py-2' : 'h-[104px] flex-row px-2'}`}
    >
      {shotCount > 0 ? (
        <ReviewButton uri={lastShotUri} count={shotCount} onPress={session.reviewShots} />
      ) : (
        <CameraButton
          isLarge
          icon={Images}
          label="Choose from library"
          isDisabled={controls.isCapturing}
          rotation={controls.iconRotation}
          onPress={session.pickFromLibrary}
        />
      )}
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={() => controls.capturePhoto()}
        className={`h-[76px] w-[76px] rounded-full border-4 border-white p-1 active:opacity-70 ${isShutterDisabled ? 'opacity-40' : ''}`}
      >
        <View className="flex-1 rounded-full bg-white" />
      </Pressable>
      <CameraButton
        isLarge
        icon={SwitchCamera}
        label={controls.isFrontCamera ? 'Switch to back camera' : 'Switch to front camera'}
        isDisabled={!controls.hasSeveralDevices || controls.isCapturing}
        rotation={controls.iconRotation}
        onPress={controls.switchDevice}
      />
    </View>
  );
}
