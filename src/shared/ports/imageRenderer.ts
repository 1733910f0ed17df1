import type { ImageTransform, Size } from '../imaging/geometry';

export const JPEG_QUALITY = 85;

export interface RenderRequest {
  uri: string;
  transform: ImageTransform;
  format: 'jpeg' | 'png';
  /** A base64 PNG that is stretched over the result before it is encoded. */
  overlay?: string;
}

/** A temporary file without metadata. */
export interface RenderedImage extends Size {
  uri: string;
  /** The size of the source once it is upright. */
  sourceSize: Size;
}

export interface ImageRenderer {
  /** Returns the first `HEADER_BYTE_COUNT` bytes of a file. */
  readHeader(uri: string): Promise<Uint8Array>;
  /** Makes the image upright, transforms it and encodes it once. Rejects if it cannot be decoded. */
  render(request: RenderRequest): Promise<RenderedImage>;
  /** Removes a captured, picked or rendered file. An absent file is not an error. */
  removeTemporaryFile(uri: string): Promise<void>;
}
