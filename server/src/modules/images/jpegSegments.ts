const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP2 = 0xe2;
const PROFILE_IDENTIFIER = 'ICC_PROFILE\0';
const PROFILE_CHUNK_BYTES = 65_519;
const MAX_SEGMENT_COUNT = 1000;

/** The application segments that affect how pixels are displayed, with their identifiers. */
const RETAINED_IDENTIFIERS = new Map([
  [APP0, 'JFIF\0'],
  [APP2, PROFILE_IDENTIFIER],
  [0xee, 'Adobe'],
]);

function isMetadataSegment(segment: Buffer): boolean {
  const marker = segment.readUInt8(1);
  // Markers below APP0 are tables and frame headers.
  if (marker < APP0) return false;
  const identifier = RETAINED_IDENTIFIERS.get(marker);
  return !identifier || segment.toString('latin1', 4, 4 + identifier.length) !== identifier;
}

/**
 * Removes EXIF, XMP, IPTC, comments and everything after the image, such as a motion photo's video,
 * without re-encoding. Returns undefined for an irregular structure.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | undefined {
  const segments: Buffer[] = [];
  let offset = START_OF_IMAGE.length;
  while (segments.length < MAX_SEGMENT_COUNT && offset + 4 <= jpeg.length) {
    if (jpeg[offset] !== MARKER_PREFIX || jpeg[offset + 1] === MARKER_PREFIX) return undefined;
    if (jpeg[offset + 1] === START_OF_SCAN) {
      const endOffset = jpeg.indexOf(END_OF_IMAGE, offset);
      if (endOffset === -1) return undefined;
      return Buffer.concat([
        START_OF_IMAGE,
        ...segments.filter(segment => !isMetadataSegment(segment)),
        jpeg.subarray(offset, endOffset),
        END_OF_IMAGE,
      ]);
    }
    const segmentLength = 2 + jpeg.readUInt16BE(offset + 2);
    segments.push(jpeg.subarray(offset, offset + segmentLength));
    offset += segmentLength;
  }
  return undefined;
}

/** Tags a JPEG with the ICC profile that its pixels already use. sharp can only convert to one. */
export function insertJpegProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const chunkCount = Math.ceil(profile.length / PROFILE_CHUNK_BYTES);
  const segments = Array.from({ length: chunkCount }, (_, index) => {
    const payload = Buffer.concat([
      Buffer.from(PROFILE_IDENTIFIER, 'latin1'),
      Buffer.from([index + 1, chunkCount]),
      profile.subarray(index * PROFILE_CHUNK_BYTES, (index + 1) * PROFILE_CHUNK_BYTES),
    ]);
    const header = Buffer.from([MARKER_PREFIX, APP2, 0, 0]);
    header.writeUInt16BE(payload.length + 2, 2);
    return Buffer.concat([header, payload]);
  });
  return Buffer.concat([START_OF_IMAGE, ...segments, jpeg.subarray(START_OF_IMAGE.length)]);
}
