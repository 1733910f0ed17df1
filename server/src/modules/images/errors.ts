import { createValidationError, HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { DECODING_MEMORY_BYTES } from './decodingQueue.js';

/** How V8, libvips and its codecs report a failed allocation. None of them has an error code. */
const OUT_OF_MEMORY_PATTERN =
  /out of memory|insufficient memory|memory allocation|allocation failed|(not|unable to|failed to) allocate|bad_alloc/i;

export function isOutOfMemoryError(error: unknown): boolean {
  return OUT_OF_MEMORY_PATTERN.test(String(error));
}

function createSizeError(message: string, userMessage: string): HttpError {
  return new HttpError(413, { code: 'image_too_large', field: 'file', message, userMessage });
}

export function createPixelLimitError(pixelCount: number): HttpError {
  return createSizeError(
    `file has ${pixelCount} pixels, which exceeds the limit of ${limits.imagePixels}`,
    `Photos must be ${limits.imagePixels / 1_000_000} megapixels or smaller`,
  );
}

export function createMemoryLimitError(memoryBytes: number): HttpError {
  return createSizeError(
    `Decoding file takes about ${Math.round(memoryBytes)} bytes, which exceeds the limit of ${DECODING_MEMORY_BYTES}`,
    'This photo is too large for its format. Save it smaller, or as a standard JPEG, and try again.',
  );
}

/** Reports a decoder's failure as damage, unless the server is at fault. */
export function throwDecodingError(cause: unknown): never {
  if (isOutOfMemoryError(cause)) {
    throw new HttpError(503, {
      code: 'out_of_memory',
      message: `The server has no memory to decode file: ${String(cause)}`,
      userMessage: 'The server is busy right now. Please try again.',
    });
  }
  // libvips reports a system error only in its message.
  if (/no space left|quota exceeded/i.test(String(cause))) {
    throw Object.assign(new Error('The image cannot be written', { cause }), { code: 'ENOSPC' });
  }
  if (cause instanceof Error && ('syscall' in cause || cause.name === 'AbortError')) throw cause;
  throw createValidationError(
    'file',
    `file cannot be decoded: ${String(cause)}`,
    "This photo is damaged and can't be opened.",
  );
}
