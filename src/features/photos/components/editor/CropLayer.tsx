import { View, type AccessibilityActionEvent } from 'react-native';
import { getBounds, type Rectangle } from '../../../../shared/imaging/geometry';
import { dragCrop, findCropHandle, type CropHandle } from '../../domain/cropDrag';
import { getCrop, getRotatedSize, type PhotoEdit } from '../../domain/photoEdit';
import { toAbsoluteStyle, type StageLayout } from '../../domain/stageLayout';
import { useDrag } from '../../hooks/useDrag';
import type { ChangeEdit, EditorTools } from '../../hooks/useEditorTools';
import { ThirdsGrid } from '../ThirdsGrid';
import { MarkupSvg } from './MarkupSvg';

const TOUCH_TOLERANCE = 26;

const CORNER_CLASS_NAMES = [
  '-left-1 -top-1 border-l-4 border-t-4',
  '-right-1 -top-1 border-r-4 border-t-4',
  '-bottom-1 -left-1 border-b-4 border-l-4',
  '-bottom-1 -right-1 border-b-4 border-r-4',
];

/** A screen reader performs these drags. `x` and `y` are fractions of the frame. */
const FRAME_ACTIONS: { name: string; label: string; handle: CropHandle; x: number; y: number }[] = [
  { name: 'shrink', label: 'Make smaller', handle: { x: 1, y: 1 }, x: -0.1, y: -0.1 },
  { name: 'enlarge', label: 'Make larger', handle: { x: 1, y: 1 }, x: 0.1, y: 0.1 },
  { name: 'moveLeft', label: 'Move left', handle: { x: 0, y: 0 }, x: -0.1, y: 0 },
  { name: 'moveRight', label: 'Move right', handle: { x: 0, y: 0 }, x: 0.1, y: 0 },
  { name: 'moveUp', label: 'Move up', handle: { x: 0, y: 0 }, x: 0, y: -0.1 },
  { name: 'moveDown', label: 'Move down', handle: { x: 0, y: 0 }, x: 0, y: 0.1 },
];

/** Dims the part of `image` outside `frame`, with borders as wide as that part. */
function Shade({ image, frame }: { image: Rectangle; frame: Rectangle }) {
  const borderWidths = {
    borderLeftWidth: Math.max(0, frame.x - image.x),
    borderTopWidth: Math.max(0, frame.y - image.y),
    borderRightWidth: Math.max(0, image.x + image.width - frame.x - frame.width),
    borderBottomWidth: Math.max(0, image.y + image.height - frame.y - frame.height),
  };
  return (
    <View className="border-black opacity-60" style={[toAbsoluteStyle(image), borderWidths]} />
  );
}

interface CropLayerProps {
  edit: PhotoEdit;
  layout: StageLayout;
  tools: EditorTools;
  changeEdit: ChangeEdit;
}

export function CropLayer({ edit, layout, tools, changeEdit }: CropLayerProps) {
  const crop = getCrop(edit);
  const frame = layout.toStageRectangle(crop);

  const dragProps = useDrag(start => {
    const handle = findCropHandle(frame, start, TOUCH_TOLERANCE);
    tools.setIsDraggingFrame(true);
    return {
      onEnd: () => tools.setIsDraggingFrame(false),
      onMove: (_point, { x, y }) =>
        changeEdit(() => dragCrop(edit, handle, { x: x / layout.scale, y: y / layout.scale })),
    };
  });

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = FRAME_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const offset = { x: action.x * crop.width, y: action.y * crop.height };
    changeEdit(current => dragCrop(current, action.handle, offset));
  }

  return (
    <>
      <Shade image={layout.toStageRectangle(getBounds(getRotatedSize(edit)))} frame={frame} />
      <View
        accessible
        role="img"
        aria-label="Crop frame"
        accessibilityActions={FRAME_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={performAction}
        style={toAbsoluteStyle(frame)}
      >
        {edit.marks.length > 0 && (
          <MarkupSvg edit={edit} width={frame.width} height={frame.height} />
        )}
        <ThirdsGrid />
        <View className="absolute -inset-px border-[1.5px] border-white" />
        {CORNER_CLASS_NAMES.map(className => (
          <View key={className} className={`absolute h-6 w-6 border-white ${className}`} />
        ))}
      </View>
      <View className="absolute inset-0" {...dragProps} />
    </>
  );
}
