import { createValidationError, HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';

export function createPixelLimitError(pixelCount: number): HttpError {
  return new HttpError(413, {
    code: 'image_too_large',
    field: 'file',
    message: `file has ${pixelCount} pixels, which exceeds the limit of ${limits.imagePixels}`,
    userMessage: `Photos must be ${limits.imagePixels / 1_000_000} megapixels or smaller`,
  });
}

export function throwDecodingError(cause: unknown): never {
  throw createValidationError(
    'file',
    `file cannot be decoded: ${String(cause)}`,
    "This photo is damaged and can't be opened.",
  );
}
