import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import { Button, Text } from '../../../../shared/ui';
import type { CameraSession } from '../../domain/cameraSession';
import type { CameraControls, CameraProblem } from '../../hooks/useCamera';
import { DarkMessage } from '../DarkMessage';
import { CameraButton } from './CameraButton';

const EXPLANATIONS: Record<CameraProblem, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message:
      'Kingpost needs the camera to take photos of your project. Allow it in Settings, or choose photos from your library.',
  },
  absent: {
    title: 'No camera found',
    message: 'This device has no camera. You can still choose photos from your library.',
  },
  failed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Close that app and try again.',
  },
};

interface CameraProblemViewProps {
  problem: CameraProblem;
  session: CameraSession;
  controls: CameraControls;
}

export function CameraProblemView({ problem, session, controls }: CameraProblemViewProps) {
  const { shotCount } = session;
  return (
    <>
      <View className="h-14 flex-row items-center px-4">
        <CameraButton icon={X} label="Close camera" onPress={session.close} />
      </View>
      <DarkMessage icon={CameraOff} {...EXPLANATIONS[problem]}>
        {problem === 'denied' && <Button label="Settings" onPress={controls.openSettings} />}
        {problem === 'failed' && <Button label="Try again" onPress={controls.retry} />}
        <Pressable
          role="button"
          onPress={() => (shotCount > 0 ? session.reviewShots() : session.pickFromLibrary())}
          className="min-h-[52px] justify-center rounded-button bg-night-raised px-4 py-2 active:opacity-70"
        >
          <Text weight="semibold" color="onPrimary" className="text-center">
            {shotCount > 0 ? `Review ${formatCount(shotCount, 'photo')}` : 'Choose from library'}
          </Text>
        </Pressable>
      </DarkMessage>
    </>
  );
}
