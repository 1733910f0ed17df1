import {
  centerImagePoint,
  constrainTransform,
  createZoomLayout,
  getDecodeScale,
  getVisibleRectangle,
  scaleAroundPoint,
  toImagePoint,
  toViewportPoint,
} from '../zoomGeometry';

const photoSize = { width: 3600, height: 1800 };
const layout = createZoomLayout(photoSize, { width: 400, height: 800 });
const fitted = { scale: 1, x: 0, y: 0 };

test.each([
  ['a photo at its pixel size', photoSize, 3600],
  ['a larger photo at 4,096 pixels', { width: 8000, height: 4000 }, 4096],
  ['a small photo at the fitted size', { width: 200, height: 100 }, 1200],
])('lays out %s', (_name, pixelSize, expectedPixelWidth) => {
  const pixelRatio = 3;
  const scale = getDecodeScale(pixelSize, layout.image, pixelRatio);
  expect(layout.image.width * scale * pixelRatio).toBeCloseTo(expectedPixelWidth);
});

test('a pan stops at the edge of the image, and not along an axis that it does not fill', () => {
  expect(constrainTransform({ scale: 2, x: 999, y: 999 }, layout)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

test('zooming keeps the same part of the image under the fingers', () => {
  const focus = { x: 100, y: 420 };
  const zoomed = scaleAroundPoint(fitted, 8, focus, layout);
  expect(toViewportPoint(toImagePoint(focus, fitted, layout), zoomed, layout)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(420),
  });
});

test('all of a fitted image is visible', () => {
  expect(getVisibleRectangle(fitted, layout)).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});

test('the visible rectangle of a zoom on a corner starts at that corner', () => {
  const transform = centerImagePoint({ x: 0, y: 0 }, 8, layout);
  expect(getVisibleRectangle(transform, layout)).toEqual({ x: 0, y: 0, width: 0.125, height: 0.5 });
});
