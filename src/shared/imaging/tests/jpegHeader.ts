/** Returns the start of a JPEG: a JFIF segment, then EXIF data with a camera make and `orientation`. */
export function createJpegHeader(orientation, { isLittleEndian = false } = {}) {
  const tiff = new DataView(new ArrayBuffer(38));
  tiff.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  tiff.setUint16(2, 42, isLittleEndian);
  tiff.setUint32(4, 8, isLittleEndian);
  tiff.setUint16(8, 2, isLittleEndian);
  tiff.setUint16(10, 0x010f, isLittleEndian);
  tiff.setUint16(22, 0x0112, isLittleEndian);
  tiff.setUint16(24, 3, isLittleEndian);
  tiff.setUint32(26, 1, isLittleEndian);
  tiff.setUint16(30, orientation, isLittleEndian);
  return Buffer.concat([
    Buffer.from('\xff\xd8\xff\xe0\x00\x07JFIF\0\xff\xe1\x00\x2eExif\0\0', 'latin1'),
    Buffer.from(tiff.buffer),
    Buffer.from([0xff, 0xda]),
  ]);
}

/** Returns the start of a JPEG with the EXIF tags DateTimeOriginal and OffsetTimeOriginal. */
export function createDatedJpegHeader(time, offset) {
  const tiff = Buffer.concat([
    Buffer.from('4d4d002a00000008', 'hex'),
    Buffer.from('0001' + '87690004000000010000001a' + '00000000', 'hex'),
    Buffer.from(
      '0002' + '900300020000001400000038' + '90110002000000070000004c' + '00000000',
      'hex',
    ),
    Buffer.from(`${time}\0${offset}\0`, 'latin1'),
  ]);
  const segmentStart = Buffer.from('\xff\xd8\xff\xe1\x00\x5bExif\0\0', 'latin1');
  return Buffer.concat([segmentStart, tiff, Buffer.from([0xff, 0xda])]);
}
