import { Fragment, memo, type Ref } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { Size } from '../../../../shared/imaging/geometry';
import { layOutMarks, type Shape } from '../../domain/markup';
import { getPixelCrop, type PhotoEdit } from '../../domain/photoEdit';

/** A dark outline keeps every colour readable on every background. */
const OUTLINE_COLOR = 'black';

function renderShape(shape: Shape) {
  const joins = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  if (shape.kind === 'path') {
    const { path, color, strokeWidth } = shape;
    const pathProps = { ...joins, d: path, fill: 'none' };
    return (
      <>
        <Path
          {...pathProps}
          stroke={OUTLINE_COLOR}
          strokeOpacity={0.35}
          strokeWidth={strokeWidth * 1.45}
        />
        <Path {...pathProps} stroke={color} strokeWidth={strokeWidth} />
      </>
    );
  }
  const { text, color, baseline, fontSize } = shape;
  // A system font covers every script, and is available wherever the drawing is rasterized.
  const font = { fontFamily: 'Helvetica, sans-serif', fontWeight: 'bold', fontSize };
  const textProps = { ...baseline, ...font, textAnchor: 'middle' } as const;
  return (
    <>
      <SvgText
        {...textProps}
        {...joins}
        stroke={OUTLINE_COLOR}
        strokeOpacity={0.75}
        strokeWidth={fontSize * 0.16}
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}

interface MarkupSvgProps extends Size {
  edit: PhotoEdit;
  svgRef?: Ref<Svg>;
}

/** The marks inside the crop, stretched to `width` and `height`. The screen and the file share it. */
export const MarkupSvg = memo(function MarkupSvg({ edit, width, height, svgRef }: MarkupSvgProps) {
  const crop = getPixelCrop(edit);
  return (
    <Svg
      ref={svgRef}
      width={width}
      height={height}
      viewBox={`0 0 ${crop.width} ${crop.height}`}
      preserveAspectRatio="none"
    >
      {layOutMarks(edit).map((shape, index) => (
        <Fragment key={index}>{renderShape(shape)}</Fragment>
      ))}
    </Svg>
  );
});
