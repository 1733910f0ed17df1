import { Pressable, View } from 'react-native';
import { showToast, Text } from '../../../../shared/ui';
import {
  createEdit,
  getOutputSize,
  isSameEdit,
  type CropRatio,
  type PhotoEdit,
} from '../../domain/photoEdit';
import type { ChangeEdit, EditorTools } from '../../hooks/useEditorTools';

const MARKUP_HINTS = {
  arrow: 'Drag toward the spot',
  circle: 'Drag across the spot',
  pen: 'Draw with your finger',
  text: 'Tap where the text goes',
};

interface EditorCaptionProps {
  edit: PhotoEdit;
  tools: EditorTools;
  lockedRatio?: CropRatio;
  changeEdit: ChangeEdit;
}

/** The result's dimensions with Reset, or during markup how to use the tool. */
export function EditorCaption({ edit, tools, lockedRatio, changeEdit }: EditorCaptionProps) {
  const { width, height } = getOutputSize(edit);
  const isMarkup = tools.panel === 'markup';
  const defaultEdit = createEdit(edit.sourceSize, lockedRatio);

  function resetEdit(): void {
    changeEdit(() => defaultEdit);
    if (edit.marks.length > 0)
      showToast('Edits and markup removed', {
        label: 'Undo',
        onPress: () => changeEdit(() => edit),
      });
  }

  return (
    <View
      className="min-h-11 flex-row items-center justify-center"
      style={{ pointerEvents: 'box-none' }}
    >
      <Text
        variant="secondary"
        color="nightMuted"
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {isMarkup
          ? MARKUP_HINTS[tools.markupTool]
          : `${width.toLocaleString('en-US')} × ${height.toLocaleString('en-US')}`}
      </Text>
      {!isMarkup && !isSameEdit(edit, defaultEdit) && (
        <Pressable
          role="button"
          onPress={resetEdit}
          className="-mr-3 min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="secondary" weight="semibold" color="onPrimary" maxFontSizeMultiplier={1.4}>
            Reset
          </Text>
        </Pressable>
      )}
    </View>
  );
}
