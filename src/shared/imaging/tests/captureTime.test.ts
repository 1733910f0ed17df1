import { readCaptureTime } from '../captureTime';
import { createDatedJpegHeader, createJpegHeader } from './jpegHeader';

test.each([
  ['2025:09:14 10:30:00', '-06:00', '2025-09-14T10:30:00-06:00'],
  ['2025:09:14 10:30:00', '   :  ', '2025-09-14T10:30:00'],
  ['0000:00:00 00:00:00', '-06:00', undefined],
])('the EXIF time "%s" with the offset "%s" is %s', async (time, offset, expected) => {
  expect(await readCaptureTime(createDatedJpegHeader(time, offset))).toBe(expected);
});

test.each([
  ['a JPEG without the tag', createJpegHeader(1)],
  ['a GIF', Buffer.from('GIF89a')],
])('%s has no capture time', async (_name, header) => {
  expect(await readCaptureTime(header)).toBeUndefined();
});
