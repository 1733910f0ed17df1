import type { ScreenProps } from '../../../shared/navigation/routes';
import { PhotoEditor } from '../components/editor/PhotoEditor';
import { usePhotoEditScreen } from '../hooks/usePhotoEditScreen';

export function PhotoEditScreen({ route }: ScreenProps<'PhotoEdit'>) {
  const { editor, returnPhotos, cancel } = usePhotoEditScreen(route.params);
  return <PhotoEditor editor={editor} backLabel="Cancel" onBack={cancel} onSaved={returnPhotos} />;
}
