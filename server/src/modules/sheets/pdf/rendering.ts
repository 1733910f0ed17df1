import type { Bitmap } from '../../images/worker.js';
import { allocateMemory, type PdfPage } from './pdfium.js';

const CHANNEL_COUNT = 3;
const FPDF_BITMAP_BGR = 2;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

/** Renders the upright page on white, with its annotations. */
export function renderPage(page: PdfPage, longestSide: number): Bitmap {
  const { pdfium, handle } = page;
  const scale = longestSide / Math.max(page.width, page.height);
  const width = Math.max(1, Math.round(page.width * scale));
  const height = Math.max(1, Math.round(page.height * scale));
  const stride = width * CHANNEL_COUNT;
  const pointer = allocateMemory(pdfium, stride * height);
  const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, stride);
  pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  pdfium._FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags);
  const pixels = pdfium.HEAPU8.slice(pointer, pointer + stride * height);
  pdfium._FPDFBitmap_Destroy(bitmap);
  pdfium.wasmExports.free(pointer);
  return { pixels, width, height, channels: CHANNEL_COUNT };
}
