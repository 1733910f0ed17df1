import type { Rectangle, Size } from '../../../shared/imaging/geometry';

/** Converts a rectangle in fractions of an image to whole pixels inside it. */
export function getCrop(fractions: Rectangle, { width, height }: Size): Rectangle {
  const x = Math.floor(fractions.x * width);
  const y = Math.floor(fractions.y * height);
  return {
    x,
    y,
    width: Math.min(width - x, Math.ceil(fractions.width * width)),
    height: Math.min(height - y, Math.ceil(fractions.height * height)),
  };
}
