import { useState } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PhotoEditor } from '../components/editor/PhotoEditor';
import { confirmLeavingEditor } from '../domain/confirmations';
import { usePhotoEditor } from '../hooks/usePhotoEditor';
import { usePhotoRequest } from '../hooks/usePhotoRequest';

/** The editor for photos that were just picked from the library. */
export function PhotoImportScreen({ navigation, route }: ScreenProps<'PhotoImport'>) {
  const { requestId, files } = route.params;
  const [originals, setOriginals] = useState(files.map(file => ({ ...file, isTemporary: true })));
  const editor = usePhotoEditor(originals);
  const returnPhotos = usePhotoRequest(requestId, () => confirmLeavingEditor(editor));
  return (
    <PhotoEditor
      editor={editor}
      backLabel="Cancel"
      onBack={() => navigation.goBack()}
      onRemovePhoto={uri => setOriginals(originals.filter(original => original.uri !== uri))}
      onSaved={returnPhotos}
    />
  );
}
