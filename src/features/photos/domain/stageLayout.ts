import {
  fitAspectRatio,
  type Point,
  type Rectangle,
  type Size,
} from '../../../shared/imaging/geometry';

/** Maps between pixels of the rotated image and points of the stage. */
export interface StageLayout {
  /** Points per pixel. */
  scale: number;
  toStageRectangle: (rectangle: Rectangle) => Rectangle;
  toImagePoint: (point: Point) => Point;
}

/** Centres `region` of the image in a stage of `stageSize`, at least `margin` from its edges. */
export function createStageLayout(region: Rectangle, stageSize: Size, margin: number): StageLayout {
  const { width, height } = fitAspectRatio(region.width / region.height, {
    width: Math.max(1, stageSize.width - 2 * margin),
    height: Math.max(1, stageSize.height - 2 * margin),
  });
  const scale = width / region.width;
  const originX = (stageSize.width - width) / 2 - region.x * scale;
  const originY = (stageSize.height - height) / 2 - region.y * scale;
  return {
    scale,
    toStageRectangle: rectangle => ({
      x: originX + rectangle.x * scale,
      y: originY + rectangle.y * scale,
      width: rectangle.width * scale,
      height: rectangle.height * scale,
    }),
    toImagePoint: ({ x, y }) => ({ x: (x - originX) / scale, y: (y - originY) / scale }),
  };
}

export function toAbsoluteStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
