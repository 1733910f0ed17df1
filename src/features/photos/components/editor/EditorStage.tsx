import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getBounds, getCenter, scaleSize } from '../../../../shared/imaging/geometry';
import { useViewSize } from '../../../../shared/ui/useViewSize';
import { getPixelCrop, getRotatedSize, type PhotoEdit } from '../../domain/photoEdit';
import { createStageLayout, toAbsoluteStyle } from '../../domain/stageLayout';
import type { ChangeEdit, EditorTools } from '../../hooks/useEditorTools';
import { useRotationStyle } from '../../hooks/useRotationStyle';
import { CropLayer } from './CropLayer';
import { MarkupLayer } from './MarkupLayer';

/** Leaves room for the handles, and keeps them off the system's edge gestures. */
const MARGIN = 16;
const CAPTION_HEIGHT = 44;

interface EditorStageProps {
  previewUri: string;
  edit: PhotoEdit;
  tools: EditorTools;
  changeEdit: ChangeEdit;
  /** Shown directly below the picture. */
  caption?: ReactNode;
}

/** Shows the whole picture under the crop frame, or for markup only the crop. */
export function EditorStage({ previewUri, edit, tools, changeEdit, caption }: EditorStageProps) {
  const { size, onLayout } = useViewSize();
  const rotationStyle = useRotationStyle(edit.rotation);
  const isMarkup = tools.panel === 'markup';

  function renderContent(width: number, height: number) {
    const imageBounds = getBounds(getRotatedSize(edit));
    const region = isMarkup ? getPixelCrop(edit) : imageBounds;
    const layout = createStageLayout(region, { width, height }, MARGIN);
    const viewport = layout.toStageRectangle(region);
    const imageCenter = getCenter(layout.toStageRectangle(imageBounds));
    const imageSize = scaleSize(edit.sourceSize, layout.scale);
    const imageStyle = toAbsoluteStyle({
      ...imageSize,
      x: imageCenter.x - imageSize.width / 2 - viewport.x,
      y: imageCenter.y - imageSize.height / 2 - viewport.y,
    });
    return (
      <>
        <View aria-hidden className="overflow-hidden" style={toAbsoluteStyle(viewport)}>
          <Animated.View style={[imageStyle, rotationStyle]}>
            <Image
              source={{ uri: previewUri }}
              resizeMode="stretch"
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
        {isMarkup ? (
          <MarkupLayer edit={edit} layout={layout} tools={tools} changeEdit={changeEdit} />
        ) : (
          <CropLayer edit={edit} layout={layout} tools={tools} changeEdit={changeEdit} />
        )}
        <View
          className="absolute inset-x-0"
          style={{ top: viewport.y + viewport.height + MARGIN, pointerEvents: 'box-none' }}
        >
          {caption}
        </View>
      </>
    );
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      {size && renderContent(size.width, size.height - (caption ? CAPTION_HEIGHT : 0))}
    </View>
  );
}
