import Trash from 'lucide-react-native/icons/trash-2';
import { Pressable, ScrollView, View } from 'react-native';
import { IconButton } from '../../../../shared/ui';
import type { PhotoEditorState } from '../../hooks/usePhotoEditor';
import { ShotThumbnail } from '../ShotThumbnail';

interface FilmstripProps {
  editor: PhotoEditorState;
  onSelect: (uri: string) => void;
  onRemove?: (uri: string) => void;
}

/** The shots of a series. */
export function Filmstrip({ editor, onSelect, onRemove }: FilmstripProps) {
  const selectedUri = editor.selectedPhoto?.original.uri;
  if (editor.photos.length < 2 || !selectedUri) return null;
  return (
    <View className="flex-row items-center justify-center gap-1 py-1 pl-4 pr-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-2"
      >
        {editor.photos.map(({ original: { uri } }, index) => (
          <Pressable
            key={uri}
            role="radio"
            aria-label={`Photo ${index + 1}`}
            aria-checked={uri === selectedUri}
            onPress={() => onSelect(uri)}
            className="active:opacity-70"
          >
            <ShotThumbnail
              uri={uri}
              className={`h-12 w-12 ${uri === selectedUri ? 'border-white' : 'border-night opacity-60'}`}
            />
          </Pressable>
        ))}
      </ScrollView>
      {onRemove && (
        <IconButton
          icon={Trash}
          label="Discard this photo"
          color="nightMuted"
          size={20}
          onPress={() => onRemove(selectedUri)}
        />
      )}
    </View>
  );
}
