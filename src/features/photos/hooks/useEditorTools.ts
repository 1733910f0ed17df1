import { useState } from 'react';
import type { Point } from '../../../shared/imaging/geometry';
import {
  addMark,
  MARKUP_COLORS,
  removeBlankMarks,
  removeLastMark,
  type MarkupTool,
} from '../domain/markup';
import type { Mark, PhotoEdit } from '../domain/photoEdit';

export type EditorPanel = 'crop' | 'size' | 'markup';
export type EditorTools = ReturnType<typeof useEditorTools>;
export type ChangeEdit = (update: (edit: PhotoEdit) => PhotoEdit) => void;

type TextMark = Extract<Mark, { tool: 'text' }>;

/** The open panel and the markup tools. Text is the last mark while it is typed, so saving keeps it. */
export function useEditorTools(edit: PhotoEdit | undefined, changeEdit: ChangeEdit) {
  const [panel, setPanel] = useState<EditorPanel>('crop');
  const [markupTool, setMarkupTool] = useState<MarkupTool>('arrow');
  const [color, setColor] = useState(MARKUP_COLORS.Red);
  const [isTyping, setIsTyping] = useState(false);
  const [isDraggingFrame, setIsDraggingFrame] = useState(false);
  const lastMark = edit?.marks[edit.marks.length - 1];
  const typedMark = isTyping && lastMark?.tool === 'text' ? lastMark : undefined;

  function changeTypedMark(changes: Partial<TextMark>): void {
    if (typedMark)
      changeEdit(current => addMark(removeLastMark(current), { ...typedMark, ...changes }));
  }

  function finishTyping(): void {
    setIsTyping(false);
    changeEdit(removeBlankMarks);
  }

  return {
    panel,
    markupTool,
    color,
    typedText: typedMark?.text,
    isDraggingFrame,
    setIsDraggingFrame,
    finishTyping,
    typeText: (text: string) => changeTypedMark({ text }),

    openPanel: (nextPanel: EditorPanel) => {
      finishTyping();
      setPanel(nextPanel);
    },

    selectMarkupTool: (tool: MarkupTool) => {
      finishTyping();
      setMarkupTool(tool);
    },

    selectColor: (nextColor: string) => {
      setColor(nextColor);
      changeTypedMark({ color: nextColor });
    },

    /** Starts a text at `point`, or moves the one that is being typed. */
    positionText: (point: Point) => {
      if (typedMark) return changeTypedMark({ point });
      changeEdit(current => addMark(current, { tool: 'text', color, point, text: '' }));
      setIsTyping(true);
    },

    undoMark: () => {
      setIsTyping(false);
      changeEdit(removeLastMark);
    },
  };
}
