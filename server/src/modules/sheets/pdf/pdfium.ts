// @hyzyla/pdfium's classes give no text positions, so this file calls PDFium's C API through the
// module that the package exports. The function names are those of PDFium's public headers.
import { readFile } from 'node:fs/promises';
import { PDFiumModule } from '@hyzyla/pdfium';
import type { PdfiumCode } from './pdfiumCode.js';

// Node's type definitions omit this global.
declare const WebAssembly: {
  Instance: new (code: PdfiumCode, imports: unknown) => { exports: object };
};

type Handle = number;
type Pointer = number;

export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & {
  _FPDF_InitLibrary(): void;
  _FPDF_PageToDevice(page: Handle, ...areaRotationPointAndOutputs: number[]): number;
  _FPDFPage_GetAnnotCount(page: Handle): number;
  _FPDFPage_GetAnnot(page: Handle, index: number): Handle;
  _FPDFPage_CloseAnnot(annotation: Handle): void;
  _FPDFAnnot_GetRect(annotation: Handle, rectangle: Pointer): number;
  _FPDFAnnot_GetStringValue(
    annotation: Handle,
    key: Pointer,
    value: Pointer,
    capacity: number,
  ): number;
  _FPDFText_GetUnicode(textPage: Handle, index: number): number;
  _FPDFText_GetFontSize(textPage: Handle, index: number): number;
  _FPDFText_GetMatrix(textPage: Handle, index: number, matrix: Pointer): number;
  _FPDFText_GetLooseCharBox(textPage: Handle, index: number, rectangle: Pointer): number;
};

export interface PdfDocument {
  pdfium: Pdfium;
  handle: Handle;
  pageCount: number;
}

export interface PdfPage {
  pdfium: Pdfium;
  handle: Handle;
  /** In points, of the crop box after the page's rotation. */
  width: number;
  height: number;
}

/** The `message` of an error that says why a PDF cannot be opened. Only it crosses threads. */
export const pdfErrorMessages = {
  locked: 'The PDF requires a password',
  damaged: 'The PDF cannot be parsed',
} as const;

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

export function allocateMemory(pdfium: Pdfium, byteCount: number): Pointer {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  if (pointer === 0) throw new RangeError(`Out of memory: cannot allocate ${byteCount} bytes`);
  return pointer;
}

/** Opens a PDF in a new PDFium instance, whose memory the garbage collector frees as a whole. */
export async function openDocument(code: PdfiumCode, sourcePath: string): Promise<PdfDocument> {
  const pdfium = (await PDFiumModule({
    instantiateWasm(imports, receiveInstance) {
      const instance = new WebAssembly.Instance(code, imports);
      receiveInstance(instance);
      return instance.exports;
    },
  })) as Pdfium;
  pdfium._FPDF_InitLibrary();
  const bytes = await readFile(sourcePath);
  const pointer = allocateMemory(pdfium, bytes.length);
  pdfium.HEAPU8.set(bytes, pointer);
  const handle = pdfium._FPDF_LoadMemDocument(pointer, bytes.length, 0);
  if (!handle) {
    const isLocked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(pdfium._FPDF_GetLastError());
    throw new Error(isLocked ? pdfErrorMessages.locked : pdfErrorMessages.damaged);
  }
  return { pdfium, handle, pageCount: pdfium._FPDF_GetPageCount(handle) };
}

export function withPage<Result>(
  { pdfium, handle: document }: PdfDocument,
  pageNumber: number,
  use: (page: PdfPage) => Result,
): Result {
  const handle = pdfium._FPDF_LoadPage(document, pageNumber - 1);
  if (!handle) throw new Error(pdfErrorMessages.damaged);
  try {
    const width = pdfium._FPDF_GetPageWidth(handle);
    return use({ pdfium, handle, width, height: pdfium._FPDF_GetPageHeight(handle) });
  } finally {
    pdfium._FPDF_ClosePage(handle);
  }
}
