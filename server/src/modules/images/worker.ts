// The WebAssembly decoders are synchronous, so their tasks run in worker threads. See workerThread.ts.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { MainModule } from 'libheif-js/libheif-wasm/libheif.js';

export interface Bitmap {
  /** RGBA unless `channels` is 3, with 8 bits per channel. */
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channels?: 3 | 4;
}

export interface HeicTask {
  sourcePath: string;
  hasAlpha: boolean;
}

export interface PdfTask {
  sourcePath: string;
  longestSide: number;
}

/** The result of `heif_js_decode_image2`, which has only a `message` after a failure. */
interface HeifImage {
  channels?: { data: Uint8Array; width: number; height: number; stride: number }[];
  message?: string;
}

/**
 * libheif applies the container's rotation and ignores the EXIF orientation that repeats it. Its
 * `HeifDecoder` wrapper always decodes to RGBA, which takes a third more memory.
 */
export async function decodeHeic({ sourcePath, hasAlpha }: HeicTask): Promise<Bitmap> {
  const libheif = createRequire(import.meta.url)('libheif-js/wasm-bundle.js') as MainModule;
  const { heif_chroma_interleaved_RGB: rgb, heif_chroma_interleaved_RGBA: rgba } =
    libheif.heif_chroma;
  const context = libheif.heif_context_alloc();
  libheif.heif_context_read_from_memory(context, await readFile(sourcePath));
  const image = libheif.heif_js_decode_image2(
    libheif.heif_js_context_get_primary_image_handle(context) as never,
    libheif.heif_colorspace.heif_colorspace_RGB,
    hasAlpha ? rgba : rgb,
  ) as HeifImage;
  const plane = image.channels?.[0];
  if (!plane) throw new Error(`libheif cannot decode the image: ${image.message}`);
  const { data, width, height, stride } = plane;
  const channels = hasAlpha ? 4 : 3;
  const rowBytes = width * channels;
  const pixels = new Uint8Array(rowBytes * height);
  for (let row = 0; row < height; row++) {
    pixels.set(data.subarray(row * stride, row * stride + rowBytes), row * rowBytes);
  }
  return { pixels, width, height, channels };
}

/** Renders the first page. */
export async function renderPdfPage({ sourcePath, longestSide }: PdfTask): Promise<Bitmap> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init();
  const page = (await library.loadDocument(await readFile(sourcePath))).getPage(0);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longestSide / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  return { pixels: data, width, height };
}
