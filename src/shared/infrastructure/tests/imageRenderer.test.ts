import { read } from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { createJpegHeader } from '../../imaging/tests/jpegHeader';
import { nativeImageRenderer } from '../imageRenderer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ read: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), loadFromEncodedImageDataAsync: jest.fn() },
}));

const request = {
  uri: 'file:///tmp/shot%201.jpg',
  format: 'jpeg',
  transform: { rotation: 0, crop: { x: 100, y: 200, width: 3600, height: 2700 }, maxSide: 2048 },
};
const EDIT_CALLS = ['rotate 0 false', 'crop 100 200 3700 2900', 'resize 2048 1536', 'save jpg 85'];

let calls;
let undisposedImageCount;
let saveFile;

/** Models the results of react-native-nitro-image, and records each call. */
function createImage(width, height) {
  undisposedImageCount++;
  const record =
    (name, getResult) =>
    async (...values) => {
      calls.push([name, ...values.filter(value => typeof value !== 'object')].join(' '));
      return getResult(...values);
    };
  return {
    width,
    height,
    rotateAsync: record('rotate', degrees =>
      degrees % 180 ? createImage(height, width) : createImage(width, height),
    ),
    mirrorHorizontallyAsync: record('mirror', () => createImage(width, height)),
    cropAsync: record('crop', (left, top, right, bottom) =>
      createImage(right - left, bottom - top),
    ),
    resizeAsync: record('resize', createImage),
    renderIntoAsync: record('renderInto', () => createImage(width, height)),
    saveToTemporaryFileAsync: record('save', () => saveFile()),
    dispose: () => undisposedImageCount--,
  };
}

/** The photo is 4,000 × 3,000 when upright. Only iOS reports that size for sideways pixels. */
function setUpPhoto(platform, orientation) {
  jest.replaceProperty(Platform, 'OS', platform);
  const isSideways = platform === 'android' && orientation >= 5;
  read.mockResolvedValue(createJpegHeader(orientation).toString('base64'));
  Images.loadFromFileAsync.mockImplementation(async () =>
    isSideways ? createImage(3000, 4000) : createImage(4000, 3000),
  );
}

beforeEach(() => {
  calls = [];
  undisposedImageCount = 0;
  saveFile = () => '/tmp/result.jpg';
  Images.loadFromFileAsync.mockClear();
  Image.getSize = jest.fn(async () => ({ width: 4000, height: 3000 }));
});

const expectedResult = {
  uri: 'file:///tmp/result.jpg',
  width: 2048,
  height: 1536,
  sourceSize: { width: 4000, height: 3000 },
};

test.each([
  [1, []],
  [2, ['mirror']],
  [3, ['rotate 180 false']],
  [4, ['rotate 180 false', 'mirror']],
  [5, ['rotate 90 false', 'mirror']],
  [6, ['rotate 90 false']],
  [7, ['rotate 270 false', 'mirror']],
  [8, ['rotate 270 false']],
])('Android corrects orientation %i before the edit', async (orientation, correctionCalls) => {
  setUpPhoto('android', orientation);

  await expect(nativeImageRenderer.render(request)).resolves.toEqual(expectedResult);

  expect(calls).toEqual([...correctionCalls, ...EDIT_CALLS]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'iOS redraws orientation %i with a rotation of 0 before it crops',
  async orientation => {
    setUpPhoto('ios', orientation);

    await expect(nativeImageRenderer.render(request)).resolves.toEqual(expectedResult);

    expect(calls).toEqual(EDIT_CALLS);
  },
);

test('the crop is taken from the rotated image', async () => {
  setUpPhoto('ios', 1);

  await nativeImageRenderer.render({ ...request, transform: { rotation: 90, maxSide: null } });

  expect(calls).toEqual([
    'rotate 90 false',
    'crop 0 0 3000 4000',
    'resize 3000 4000',
    'save jpg 85',
  ]);
});

test('the file is loaded by its decoded path', async () => {
  setUpPhoto('ios', 1);

  await nativeImageRenderer.render(request);

  expect(Images.loadFromFileAsync).toHaveBeenCalledWith('/tmp/shot 1.jpg');
});

test('an overlay is drawn over the resized image before the only encode', async () => {
  setUpPhoto('ios', 1);
  Images.loadFromEncodedImageDataAsync.mockImplementation(async () => createImage(1024, 768));

  await nativeImageRenderer.render({ ...request, overlay: btoa('PNG bytes') });

  const [{ buffer }] = Images.loadFromEncodedImageDataAsync.mock.lastCall;
  expect(Buffer.from(buffer).toString()).toBe('PNG bytes');
  expect(calls.slice(-3)).toEqual(['resize 2048 1536', 'renderInto 0 0 2048 1536', 'save jpg 85']);
});

test('images are disposed only after saving, even when it fails', async () => {
  setUpPhoto('android', 6);
  saveFile = () => Promise.reject(new Error(`Failed with ${undisposedImageCount} images`));

  await expect(nativeImageRenderer.render(request)).rejects.toThrow('Failed with 5 images');

  expect(undisposedImageCount).toBe(0);
});

test('Android rejects HEIC, which it would decode sideways', async () => {
  setUpPhoto('android', 1);
  read.mockResolvedValue(btoa('\0\0\0\x18ftypheic'));

  await expect(nativeImageRenderer.render(request)).rejects.toThrow('is HEIC');
});

test('a photo that is too large for memory is rejected without decoding', async () => {
  setUpPhoto('android', 1);
  Image.getSize.mockResolvedValue({ width: 16_320, height: 12_240 });

  await expect(nativeImageRenderer.render(request)).rejects.toThrow('over 52000000 pixels');

  expect(Images.loadFromFileAsync).not.toHaveBeenCalled();
});
