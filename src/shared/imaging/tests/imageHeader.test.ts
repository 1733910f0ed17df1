import { detectImageFormat, readOrientationCorrection } from '../imageHeader';
import { createJpegHeader } from './jpegHeader';

test.each([
  ['\xff\xd8\xff\xe0', 'jpeg'],
  ['\x89PNG\r\n', 'png'],
  ['GIF89a', 'gif'],
  ['RIFF\0\0\0\0WEBP', 'webp'],
  ['\0\0\0\x18ftypheic', 'heic'],
  ['%PDF-1.4', undefined],
  ['', undefined],
])('the header %j has the format %s', (header, expectedFormat) => {
  expect(detectImageFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});

test.each([true, false])(
  'the orientation is read when isLittleEndian is %s',
  async isLittleEndian => {
    expect(await readOrientationCorrection(createJpegHeader(7, { isLittleEndian }))).toEqual({
      rotation: 270,
      isMirrored: true,
    });
  },
);

test.each([
  ['truncated EXIF data', createJpegHeader(6).subarray(0, 30)],
  ['an invalid orientation', createJpegHeader(9)],
  ['no EXIF data', Buffer.from([0xff, 0xd8, 0xff, 0xda])],
])('a JPEG with %s needs no correction', async (_, header) => {
  expect(await readOrientationCorrection(header)).toEqual({ rotation: 0, isMirrored: false });
});
