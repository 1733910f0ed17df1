import { allocateMemory, type PdfPage } from './pdfium.js';
import {
  hasSameStyle,
  joinBoxes,
  measureGaps,
  measureLineGaps,
  type Box,
  type TextRun,
} from './textGeometry.js';

type PointMapper = (x: number, y: number) => [x: number, y: number];

/** The widest gap inside a run, in multiples of the font size. */
const MAX_GAP = 0.9;
const MIN_LINE_OVERLAP = 0.6;
const MAX_CHARACTER_COUNT = 100_000;
const SCRATCH_BYTE_COUNT = 8192;
const KEY_BYTE_COUNT = 16;
/** FPDF_PageToDevice returns integers, so it is asked for fractions of a point. */
const DEVICE_UNITS_PER_POINT = 16;

/** Maps PDF coordinates through the page's crop box and rotation. */
function createPointMapper(
  { pdfium, handle, width, height }: PdfPage,
  scratch: number,
): PointMapper {
  const area = [0, 0, width, height].map(points => Math.round(points * DEVICE_UNITS_PER_POINT));
  return (x, y) => {
    pdfium._FPDF_PageToDevice(handle, ...area, 0, x, y, scratch, scratch + 4);
    const [deviceX = 0, deviceY = 0] = new Int32Array(pdfium.HEAPU8.buffer, scratch, 2);
    return [deviceX / DEVICE_UNITS_PER_POINT, deviceY / DEVICE_UNITS_PER_POINT];
  };
}

/** Reads the FS_RECTF at `pointer`. */
function readBox({ pdfium }: PdfPage, pointer: number, mapPoint: PointMapper): Box {
  const [left = 0, top = 0, right = 0, bottom = 0] = new Float32Array(
    pdfium.HEAPU8.buffer,
    pointer,
    4,
  );
  const [x1, y1] = mapPoint(left, top);
  const [x2, y2] = mapPoint(right, bottom);
  return {
    left: Math.min(x1, x2),
    top: Math.min(y1, y2),
    right: Math.max(x1, x2),
    bottom: Math.max(y1, y2),
  };
}

/** Yields each character on the page as a run. White space is a run without a meaningful box. */
function* readCharacters(page: PdfPage, textPage: number, scratch: number): Generator<TextRun> {
  const { pdfium } = page;
  const mapPoint = createPointMapper(page, scratch);
  const [originX, originY] = mapPoint(0, 0);
  const characterCount = Math.min(pdfium._FPDFText_CountChars(textPage), MAX_CHARACTER_COUNT);
  for (let index = 0; index < characterCount; index++) {
    pdfium._FPDFText_GetMatrix(textPage, index, scratch);
    const [a = 1, b = 0, c = 0, d = 1] = new Float32Array(pdfium.HEAPU8.buffer, scratch, 4);
    const baselineScale = page.width / Math.hypot(a, b);
    const [endX, endY] = mapPoint(a * baselineScale, b * baselineScale);
    const angle = Math.atan2(endY - originY, endX - originX);
    pdfium._FPDFText_GetLooseCharBox(textPage, index, scratch);
    yield {
      ...readBox(page, scratch, mapPoint),
      text: readCharacter(pdfium._FPDFText_GetUnicode(textPage, index)),
      fontSize: Math.abs(pdfium._FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d),
      quarterTurns: (Math.round(angle / (Math.PI / 2)) + 4) % 4,
    };
  }
}

/** PDFium reports a hyphen at the end of a line as U+0002. */
function readCharacter(codePoint: number): string {
  if (codePoint === 2) return '-';
  return codePoint < 0x20 || codePoint > 0x10ffff ? ' ' : String.fromCodePoint(codePoint);
}

function measureThickness({ left, top, right, bottom, quarterTurns }: TextRun): number {
  return quarterTurns % 2 === 0 ? bottom - top : right - left;
}

function continuesRun(run: TextRun, character: TextRun): boolean {
  const { along, across } = measureLineGaps(run, character);
  return (
    hasSameStyle(run, character) &&
    along <= run.fontSize * MAX_GAP &&
    -across >= Math.min(run.fontSize, measureThickness(character)) * MIN_LINE_OVERLAP
  );
}

function readContentRuns(page: PdfPage, scratch: number): TextRun[] {
  const textPage = page.pdfium._FPDFText_LoadPage(page.handle);
  const runs: TextRun[] = [];
  let separator = '';
  for (const character of readCharacters(page, textPage, scratch)) {
    if (character.text.trim() === '') {
      separator = ' ';
      continue;
    }
    const run = runs.at(-1);
    if (run && continuesRun(run, character)) {
      Object.assign(run, joinBoxes(run, character), {
        text: run.text + separator + character.text,
      });
    } else {
      runs.push(character);
    }
    separator = '';
  }
  page.pdfium._FPDFText_ClosePage(textPage);
  return runs;
}

/** Returns an empty string for a value that does not fit into `scratch`. */
function readAnnotationValue(
  { pdfium }: PdfPage,
  annotation: number,
  key: string,
  scratch: number,
): string {
  const [keyPointer, valuePointer] = [scratch, scratch + KEY_BYTE_COUNT];
  const capacity = SCRATCH_BYTE_COUNT - KEY_BYTE_COUNT;
  pdfium.HEAPU8.set(Buffer.from(`${key}\0`), keyPointer);
  const byteCount = pdfium._FPDFAnnot_GetStringValue(
    annotation,
    keyPointer,
    valuePointer,
    capacity,
  );
  if (byteCount === 0 || byteCount > capacity) return '';
  return Buffer.from(pdfium.HEAPU8.buffer, valuePointer, byteCount - 2)
    .toString('utf16le')
    .trim();
}

/** AutoCAD draws its SHX fonts as lines, and repeats each text in an annotation. */
function readShxRuns(page: PdfPage, scratch: number): TextRun[] {
  const { pdfium, handle } = page;
  const mapPoint = createPointMapper(page, scratch);
  const runs: TextRun[] = [];
  const annotationCount = pdfium._FPDFPage_GetAnnotCount(handle);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = pdfium._FPDFPage_GetAnnot(handle, index);
    if (readAnnotationValue(page, annotation, 'T', scratch) === 'AutoCAD SHX Text') {
      const text = readAnnotationValue(page, annotation, 'Contents', scratch);
      pdfium._FPDFAnnot_GetRect(annotation, scratch);
      const box = readBox(page, scratch, mapPoint);
      const isVertical = text.length > 2 && box.bottom - box.top > box.right - box.left;
      const run = { ...box, text, fontSize: 0, quarterTurns: isVertical ? 3 : 0 };
      if (text) runs.push({ ...run, fontSize: measureThickness(run) });
    }
    pdfium._FPDFPage_CloseAnnot(annotation);
  }
  return runs;
}

/** Returns the text inside the page's crop box, in the order of the content stream. */
export function readTextRuns(page: PdfPage): TextRun[] {
  const pageBox = { left: 0, top: 0, right: page.width, bottom: page.height };
  const scratch = allocateMemory(page.pdfium, SCRATCH_BYTE_COUNT);
  const runs = [...readContentRuns(page, scratch), ...readShxRuns(page, scratch)];
  page.pdfium.wasmExports.free(scratch);
  return runs.filter(run => Object.values(measureGaps(run, pageBox)).every(gap => gap < 0));
}
