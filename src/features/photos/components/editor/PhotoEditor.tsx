import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { LocalFile } from '../../../../shared/ports/fileStore';
import { useColors, withErrorToast } from '../../../../shared/ui';
import { useEditorTools } from '../../hooks/useEditorTools';
import type { PhotoEditorState } from '../../hooks/usePhotoEditor';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { DarkMessage } from '../DarkMessage';
import { DarkScreen } from '../DarkScreen';
import { EditorCaption } from './EditorCaption';
import { TextEntryHeader, TitleHeader } from './EditorHeaders';
import { EditorOptions } from './EditorOptions';
import { EditorStage } from './EditorStage';
import { EditorToolbar } from './EditorToolbar';
import { Filmstrip } from './Filmstrip';
import { OverlaySources } from './OverlaySources';

interface PhotoEditorProps {
  editor: PhotoEditorState;
  backLabel: string;
  onBack: () => void;
  onRemovePhoto?: (uri: string) => void;
  onSaved: (photos: LocalFile[]) => void;
}

function UneditableStage({ isLoading }: { isLoading: boolean }) {
  const { nightMuted } = useColors();
  if (isLoading)
    return (
      <ActivityIndicator aria-label="Opening the photo" color={nightMuted} className="flex-1" />
    );
  return (
    <DarkMessage
      icon={ImageOff}
      title="This photo can't be edited here"
      message="Your phone can't open it, but you can still use it as it is."
    />
  );
}

export function PhotoEditor({
  editor,
  backLabel,
  onBack,
  onRemovePhoto,
  onSaved,
}: PhotoEditorProps) {
  const { selectedPhoto, lockedRatio, changeEdit } = editor;
  const photo = selectedPhoto?.status === 'ready' ? selectedPhoto : undefined;
  const isUndecodable = selectedPhoto?.status === 'undecodable';
  const tools = useEditorTools(photo?.edit, changeEdit);
  const isLandscape = useIsLandscape();
  const toolProps = photo && { edit: photo.edit, tools, lockedRatio, changeEdit };
  const caption = toolProps && <EditorCaption {...toolProps} />;

  const savePhotos = withErrorToast(async () => {
    const photos = await editor.savePhotos();
    if (photos.length > 0) onSaved(photos);
  });

  function selectPhoto(uri: string): void {
    tools.finishTyping();
    editor.selectPhoto(uri);
  }

  const savingScrim = editor.isSaving && <View className="absolute inset-0 bg-night/40" />;
  const controls = !isUndecodable && (
    <View className={isLandscape ? 'flex-row' : ''}>
      <View className={isLandscape ? 'w-[168px]' : 'h-24'}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center px-2"
        >
          {toolProps && <EditorOptions {...toolProps} />}
          {isLandscape && caption}
        </ScrollView>
      </View>
      <EditorToolbar tools={tools} changeEdit={changeEdit} />
      {savingScrim}
    </View>
  );

  return (
    <DarkScreen footer={!isLandscape && controls}>
      {/* Redrawing at full resolution on every move would make the drag stutter. */}
      {!tools.isDraggingFrame && <OverlaySources editor={editor} />}
      {tools.typedText === undefined ? (
        <TitleHeader editor={editor} backLabel={backLabel} onBack={onBack} onSave={savePhotos} />
      ) : (
        <TextEntryHeader tools={tools} />
      )}
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {photo && toolProps ? (
            <EditorStage
              key={photo.original.uri}
              {...toolProps}
              previewUri={photo.previewUri}
              caption={!isLandscape && caption}
            />
          ) : (
            <UneditableStage isLoading={!isUndecodable} />
          )}
          <Filmstrip editor={editor} onSelect={selectPhoto} onRemove={onRemovePhoto} />
          {savingScrim}
        </View>
        {isLandscape && controls}
      </View>
    </DarkScreen>
  );
}
