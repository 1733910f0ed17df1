import { HALFTONE, View, type Point } from './view.js';

/** 36 × 24 inches. */
export const SHEET_SIZE: Point = [2592, 1728];

export interface Revision {
  letter: string;
  description: string;
}

export interface TitleBlock {
  number: string;
  title: string;
  revisions: Revision[];
}

const LEFT = 2208;
const WIDTH = 336;
const CENTER = LEFT + WIDTH / 2;

function drawCell(page: View, top: number, label: string, lines: string[], size: number): void {
  page.drawPath(`M${LEFT} ${top} h${WIDTH}`);
  page.drawText(label, [LEFT + 12, top + 18], { size: 12, isLeftAligned: true });
  lines.forEach((line, index) => {
    page.drawText(line, [CENTER, top + 36 + size * (0.5 + index * 1.25)], {
      size,
      isBold: size > 24,
    });
  });
}

export function drawTitleBlock(page: View, { number, title, revisions }: TitleBlock): void {
  page.drawRectangle([72, 48, 2472, 1632], { weight: 4 });
  page.drawPath(`M${LEFT} 48 v1632`, { weight: 3 });
  page.drawPath(`M${CENTER - 60} 200 v-60 l60 -50 l60 50 v60 Z m60 0 v-110`, { weight: 6 });
  page.drawText('ALDER & FINCH', [CENTER, 250], { size: 34, isBold: true });
  page.drawText('RESIDENTIAL DESIGN', [CENTER, 286], { size: 17 });
  page.drawPath(`M${LEFT} 350 h${WIDTH}`);
  for (const radius of [104, 76]) page.drawCircle([CENTER, 500], radius, { color: HALFTONE });
  page.drawText('ISSUED FOR', [CENTER, 488], { color: HALFTONE, isBold: true });
  page.drawText('CONSTRUCTION', [CENTER, 512], { color: HALFTONE, isBold: true });

  drawCell(page, 650, 'REVISIONS', [], 0);
  page.drawHatch([LEFT, 650, WIDTH, 288], 36);
  page.drawPath(`M${LEFT + 48} 686 v252`, { weight: 0.7, color: HALFTONE });
  revisions.forEach(({ letter, description }, index) => {
    page.drawText(letter, [LEFT + 24, 704 + index * 36], { isBold: true });
    page.drawText(description, [LEFT + 60, 704 + index * 36], { isLeftAligned: true });
  });

  drawCell(page, 938, 'PROJECT', ['Oak St Remodel'], 32);
  page.drawText('418 Oak Street', [CENTER, 1036], { size: 20 });
  drawCell(page, 1090, 'BUILDER', ['Reyes Building Co.'], 20);
  drawCell(page, 1180, 'PROJECT NO.', ['R-2614'], 20);
  drawCell(page, 1270, 'SCALE', ['As indicated'], 20);
  drawCell(page, 1360, 'SHEET TITLE', [title], 30);
  drawCell(page, 1500, 'SHEET NUMBER', [number], 96);
}

export function drawViewTitle(
  page: View,
  [x, y]: Point,
  index: number,
  title: string,
  scale: string,
): void {
  page.drawCircle([x + 30, y], 30, { weight: 2 });
  page.drawText(String(index), [x + 30, y], { size: 28 });
  page.drawPath(`M${x + 60} ${y} h520`, { weight: 3 });
  page.drawText(title.toUpperCase(), [x + 76, y - 22], {
    size: 28,
    isBold: true,
    isLeftAligned: true,
  });
  page.drawText(`${scale}" = 1'-0"`, [x + 76, y + 20], { isLeftAligned: true });
}

export function drawNotes(page: View, [x, y]: Point, heading: string, lines: string[]): void {
  page.drawText(heading, [x, y], { size: 22, isBold: true, isLeftAligned: true });
  page.drawPath(`M${x} ${y + 20} h340`, { weight: 2 });
  lines.forEach((line, index) =>
    page.drawText(line, [x, y + 48 + index * 28], { isLeftAligned: true }),
  );
}
