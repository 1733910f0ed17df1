import type { ScreenProps } from '../../../shared/navigation/routes';
import { CameraView } from '../../photos';
import { useBatchCamera } from '../hooks/useBatchCamera';

export function BatchCameraScreen({ route }: ScreenProps<'BatchCamera'>) {
  return <CameraView session={useBatchCamera(route.params.projectId)} />;
}
