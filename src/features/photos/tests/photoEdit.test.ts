import fc from 'fast-check';
import { resolveTransform } from '../../../shared/imaging/geometry';
import { dragCrop, findCropHandle } from '../domain/cropDrag';
import {
  createEdit,
  CROP_RATIOS,
  getAspectRatio,
  getOutputSize,
  getPixelCrop,
  getRotatedSize,
  getTransform,
  MAX_SIDES,
  rotateEdit,
  setCrop,
  setRatio,
} from '../domain/photoEdit';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };
const PHOTO_SIZE = { width: 4000, height: 3000 };

const side = fc.integer({ min: 1, max: 12_000 });
const distance = fc.double({ min: -15_000, max: 15_000, noNaN: true });
const edge = fc.constantFrom(-1, 0, 1);

const action = fc.oneof(
  fc.constant({ type: 'rotate' }),
  fc.record({
    type: fc.constant('ratio'),
    ratio: fc.constantFrom(...CROP_RATIOS),
    isPortrait: fc.boolean(),
  }),
  fc.record({ type: fc.constant('size'), maxSide: fc.constantFrom(...MAX_SIDES) }),
  fc.record({
    type: fc.constant('drag'),
    handle: fc.record({ x: edge, y: edge }),
    offset: fc.record({ x: distance, y: distance }),
  }),
);

function applyAction(edit, { type, ratio, isPortrait, maxSide, handle, offset }) {
  if (type === 'rotate') return rotateEdit(edit);
  if (type === 'ratio') return setRatio(edit, ratio, isPortrait);
  return type === 'size' ? { ...edit, maxSide } : dragCrop(edit, handle, offset);
}

function checkEveryEdit(check) {
  const property = fc.property(
    side,
    side,
    fc.array(action, { maxLength: 25, size: 'max' }),
    (width, height, actions) => check(actions.reduce(applyAction, createEdit({ width, height }))),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('after any sequence of rotations, ratios, sizes and drags', () => {
  test('the crop is whole pixels inside the rotated image', () => {
    checkEveryEdit(edit => {
      const { x, y, width, height } = getPixelCrop(edit);
      const bounds = getRotatedSize(edit);
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(bounds.width);
      expect(y + height).toBeLessThanOrEqual(bounds.height);
    });
  });

  test('the crop and the output have the chosen ratio, to the pixel', () => {
    checkEveryEdit(edit => {
      const aspectRatio = getAspectRatio(edit);
      fc.pre(aspectRatio !== undefined);
      for (const { width, height } of [getPixelCrop(edit), getOutputSize(edit)]) {
        const shortSideError =
          aspectRatio >= 1 ? height - width / aspectRatio : width - height * aspectRatio;
        expect(Math.abs(shortSideError)).toBeLessThanOrEqual(1);
      }
    });
  });

  test('four rotations are the identity', () => {
    checkEveryEdit(edit => {
      expect(getTransform([1, 2, 3, 4].reduce(rotateEdit, edit))).toEqual(getTransform(edit));
    });
  });

  test('the output has the chosen longest side and is never upscaled', () => {
    checkEveryEdit(edit => {
      const [crop, output] = [getPixelCrop(edit), getOutputSize(edit)];
      const expectedSide = Math.min(Math.max(crop.width, crop.height), edit.maxSide ?? Infinity);
      expect(Math.max(output.width, output.height)).toBe(expectedSide);
    });
  });

  test('a renderer takes the crop and writes the size that the editor shows', () => {
    checkEveryEdit(edit => {
      expect(resolveTransform(edit.sourceSize, getTransform(edit))).toEqual({
        crop: getPixelCrop(edit),
        outputSize: getOutputSize(edit),
      });
    });
  });
});

describe('rotating', () => {
  test('keeps a 4:3 frame in landscape', () => {
    const edit = rotateEdit(createEdit(PHOTO_SIZE, '4:3'));

    expect(getPixelCrop(edit)).toEqual({ x: 0, y: 875, width: 3000, height: 2250 });
  });

  test('turns a free frame with the picture', () => {
    const edit = setCrop(createEdit(PHOTO_SIZE), { x: 0, y: 0, width: 1000, height: 500 });

    expect(getPixelCrop(rotateEdit(edit))).toEqual({ x: 2500, y: 0, width: 500, height: 1000 });
  });
});

describe('dragging', () => {
  test('an edge of a free frame moves only that edge', () => {
    const edit = dragCrop(createEdit(PHOTO_SIZE), { x: -1, y: 0 }, { x: 1000, y: 700 });

    expect(getPixelCrop(edit)).toEqual({ x: 1000, y: 0, width: 3000, height: 3000 });
  });

  test('a corner of a 4:3 frame keeps the opposite corner fixed', () => {
    const edit = dragCrop(createEdit(PHOTO_SIZE, '4:3'), { x: -1, y: -1 }, { x: 800, y: 600 });

    expect(getPixelCrop(edit)).toEqual({ x: 800, y: 600, width: 3200, height: 2400 });
  });

  test('past the opposite corner stops at the smallest frame', () => {
    const edit = dragCrop(createEdit(PHOTO_SIZE), { x: 1, y: 1 }, { x: -9000, y: -9000 });

    expect(getPixelCrop(edit)).toEqual({ x: 0, y: 0, width: 450, height: 450 });
  });

  test.each([
    ['a corner', { x: 90, y: 310 }, { x: -1, y: 1 }],
    ['an edge', { x: 295, y: 200 }, { x: 1, y: 0 }],
    ['the middle', { x: 200, y: 200 }, { x: 0, y: 0 }],
    ['a distant point', { x: 0, y: 100 }, { x: 0, y: 0 }],
  ])('from %s takes the matching handle', (_, point, expectedHandle) => {
    const frame = { x: 100, y: 100, width: 200, height: 200 };

    expect(findCropHandle(frame, point, 24)).toEqual(expectedHandle);
  });
});
