import { useState } from 'react';
import { View } from 'react-native';
import { clampNumber, type Point } from '../../../../shared/imaging/geometry';
import { addMark, toSourcePoint } from '../../domain/markup';
import { getPixelCrop, type Mark, type PhotoEdit } from '../../domain/photoEdit';
import { toAbsoluteStyle, type StageLayout } from '../../domain/stageLayout';
import { useDrag, type DragListener } from '../../hooks/useDrag';
import type { ChangeEdit, EditorTools } from '../../hooks/useEditorTools';
import { MarkupSvg } from './MarkupSvg';

/** A shorter drag is a tap, and draws nothing. In points. */
const MIN_STROKE_LENGTH = 6;

interface MarkupLayerProps {
  edit: PhotoEdit;
  layout: StageLayout;
  tools: EditorTools;
  changeEdit: ChangeEdit;
}

export function MarkupLayer({ edit, layout, tools, changeEdit }: MarkupLayerProps) {
  const [drawnMark, setDrawnMark] = useState<Mark>();
  const crop = getPixelCrop(edit);
  const frame = layout.toStageRectangle(crop);

  function toMarkPoint(stagePoint: Point): Point {
    const { x, y } = layout.toImagePoint(stagePoint);
    return toSourcePoint(edit, {
      x: clampNumber(Math.round(x), crop.x, crop.x + crop.width),
      y: clampNumber(Math.round(y), crop.y, crop.y + crop.height),
    });
  }

  function startStroke(tool: 'arrow' | 'circle' | 'pen', start: Point): DragListener {
    let points = [toMarkPoint(start)];
    let mark: Mark | undefined;
    return {
      onMove(point, offset) {
        if (!mark && Math.hypot(offset.x, offset.y) < MIN_STROKE_LENGTH) return;
        points = [...(tool === 'pen' ? points : points.slice(0, 1)), toMarkPoint(point)];
        mark = { tool, color: tools.color, points };
        setDrawnMark(mark);
      },
      onEnd() {
        const finishedMark = mark;
        if (finishedMark) changeEdit(current => addMark(current, finishedMark));
        setDrawnMark(undefined);
      },
    };
  }

  const dragProps = useDrag(start =>
    tools.markupTool === 'text'
      ? { onEnd: () => tools.positionText(toMarkPoint(start)) }
      : startStroke(tools.markupTool, start),
  );

  return (
    <>
      <View accessible role="img" aria-label="Photo to mark up" style={toAbsoluteStyle(frame)}>
        <MarkupSvg
          edit={drawnMark ? addMark(edit, drawnMark) : edit}
          width={frame.width}
          height={frame.height}
        />
      </View>
      <View className="absolute inset-0" {...dragProps} />
    </>
  );
}
