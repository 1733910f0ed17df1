import type { ScreenProps } from '../../../shared/navigation/routes';
import { CameraView } from '../components/camera/CameraView';
import { PhotoEditor } from '../components/editor/PhotoEditor';
import { useCameraScreen } from '../hooks/useCameraScreen';

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const screen = useCameraScreen(route.params);
  if (!screen.isEditing) return <CameraView session={screen.session} />;
  return (
    <PhotoEditor
      editor={screen.editor}
      backLabel={screen.isSeries ? 'Camera' : 'Retake'}
      onBack={screen.returnToCamera}
      onRemovePhoto={screen.removeShot}
      onSaved={screen.returnPhotos}
    />
  );
}
