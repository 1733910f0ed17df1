import { Pressable, View } from 'react-native';
import { Button, Text, TextInput } from '../../../../shared/ui';
import { MARKUP_TEXT_LENGTH } from '../../domain/markup';
import type { EditorTools } from '../../hooks/useEditorTools';
import type { PhotoEditorState } from '../../hooks/usePhotoEditor';

interface TitleHeaderProps {
  editor: PhotoEditorState;
  backLabel: string;
  onBack: () => void;
  onSave: () => void;
}

export function TitleHeader({ editor, backLabel, onBack, onSave }: TitleHeaderProps) {
  const photoCount = editor.photos.length;
  return (
    <View className="min-h-14 flex-row items-center pl-2 pr-4">
      <View className="shrink-0 grow flex-row">
        <Pressable
          role="button"
          disabled={editor.isSaving}
          onPress={() => onBack()}
          className="min-h-11 justify-center px-2 active:opacity-60"
        >
          <Text color="onPrimary" maxFontSizeMultiplier={1.4}>
            {backLabel}
          </Text>
        </Pressable>
      </View>
      {/* Centres the title against the wider button, when there is room. */}
      <View className="max-w-10 grow-[10]" />
      <Text
        role="heading"
        variant="heading"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="mr-1 shrink"
      >
        Edit photo
      </Text>
      <View className="shrink-0 grow flex-row justify-end">
        <Button
          label={photoCount > 1 ? `Use ${photoCount} photos` : 'Use photo'}
          size="compact"
          isBusy={editor.isSaving}
          isDisabled={(editor.selectedPhoto?.status ?? 'loading') === 'loading'}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

/** Replaces the title while text is typed, where no keyboard can cover it. */
export function TextEntryHeader({ tools }: { tools: EditorTools }) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4">
      <TextInput
        autoFocus
        disableFullscreenUI
        label="Text on the photo"
        placeholder="Type a note"
        value={tools.typedText}
        maxLength={MARKUP_TEXT_LENGTH}
        maxFontSizeMultiplier={1.4}
        returnKeyType="done"
        onChangeText={tools.typeText}
        onSubmitEditing={tools.finishTyping}
        className="min-h-11 min-w-0 flex-1 rounded-input bg-card px-3.5 text-[15px]"
      />
      <Button label="Done" size="compact" onPress={tools.finishTyping} />
    </View>
  );
}
