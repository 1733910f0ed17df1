// Elevations and sections, in feet from the ground at the left wall. Heights are negative.
import type { Design } from './house.js';
import { drawNotes, drawViewTitle } from './titleBlock.js';
import { View, type Rectangle } from './view.js';

function drawWindow(view: View, [x, y, width, height]: Rectangle, sashCount: number): void {
  view.drawRectangle([x - 0.3, y - 0.3, width + 0.6, height + 0.6], { fill: 'white', weight: 2 });
  for (let index = 0; index < sashCount; index++) {
    const sashWidth = width / sashCount;
    const left = x + index * sashWidth;
    view.drawRectangle([left + 0.08, y, sashWidth - 0.16, height], { fill: '#E5EDF5' });
    view.drawPath(
      `M${left + 0.08} ${y + height / 2} h${sashWidth - 0.16} M${left + sashWidth / 2} ${y} v${height / 2}`,
    );
  }
}

function drawSouthElevation(view: View, hasBathWindow: boolean): void {
  view.drawRectangle([34, -20, 2.4, 8], { fill: 'white', weight: 2.4 });
  view.drawHatch([34, -20, 2.4, 8], 0.35);
  view.drawRectangle([-1.5, -18, 41, 7.5], { fill: 'white', weight: 3 });
  view.drawHatch([-1.5, -18, 41, 7.5], 0.42);
  view.drawRectangle([0, -10.5, 38, 10.5], { weight: 3 });
  view.drawHatch([0, -10.5, 38, 9], 0.55);
  view.drawPath('M0 -1.5 h38');
  drawWindow(view, [9.5, -8.4, 7, 4.6], 3);
  if (hasBathWindow) drawWindow(view, [31, -8.4, 2.5, 2.8], 1);
  view.drawRectangle([22.7, -8.7, 3.6, 7.2], { fill: 'white', weight: 2 });
  view.drawRectangle([23.4, -7.9, 2.2, 2.8], { fill: '#E5EDF5' });
  view.drawRectangle([23.4, -4.6, 2.2, 2.5]);
  view.drawPath('M18.5 -10.2 l6 -5 l6 5 Z', { fill: 'white', weight: 4 });
  view.drawPath('M24.5 -15.2 v5 l-3 -2.5 m3 2.5 l3 -2.5', { weight: 4 });
  for (const x of [19.6, 28.8])
    view.drawRectangle([x, -10.2, 0.6, 8.7], { fill: 'white', weight: 2 });
  for (const step of [1, 2, 3]) view.drawRectangle([19.2, -step / 2, 10.6, 0.5], { fill: 'white' });
  view.drawPath('M-3 0 h44', { weight: 7 });
}

function drawSection(view: View): void {
  for (const x of [0, 27.5]) view.drawRectangle([x, -10.5, 0.5, 10.5], { fill: 'black' });
  view.drawRectangle([0, -1.5, 28, 0.8], { fill: '#D1D5DB' });
  view.drawPath('M-1.5 -9.8 L14 -18 L29.5 -9.8', { weight: 9 });
  view.drawPath('M0 -10.5 h28 M14 -18 v7.5 l-6 -4.3 m6 4.3 l6 -4.3', { weight: 5 });
  view.drawPath('M-3 0 h34', { weight: 7 });
  view.drawRectangle([0.5, -4.5, 12, 3]);
  for (const x of [3, 5.5, 8.5, 10.5]) view.drawPath(`M${x} -4.5 v3`);
  view.drawRectangle([0.5, -9, 5, 3]);
  view.drawRectangle([8.5, -9, 4, 3]);
  view.drawRectangle([12.6, -7.5, 3.1, 6]);
}

export function drawElevations(page: View, { hasBathWindow }: Design): void {
  const south = new View(page.sheet, [330, 720], 27);
  drawSouthElevation(south, hasBathWindow);
  south.drawDimensions('y', -4.5, [-18, -10.5, -1.5]);
  south.drawNote('EXISTING SHINGLES TO REMAIN', [44, -15], [37.5, -14]);
  south.drawNote('CEDAR LAP SIDING, 6" EXPOSURE', [44, -6], [36.5, -5]);
  if (hasBathWindow) south.drawCloud([30, -9.4, 4.5, 4.8]);
  drawViewTitle(page, [160, 820], 1, 'South elevation', '3/8');

  const section = new View(page.sheet, [330, 1480], 27);
  drawSection(section);
  section.drawDimensions('y', -4.5, [-18, -10.5, -1.5]);
  section.drawNote('KING POST TRUSSES AT 24" ON CENTER', [34, -14], [20, -14.7]);
  section.drawNote('R-21 BATT INSULATION', [34, -6], [27.8, -6]);
  drawViewTitle(page, [160, 1580], 2, 'Section at the kitchen', '3/8');
}

export function drawCover(page: View, sheetIndex: string[]): void {
  page.drawText('OAK ST REMODEL', [1140, 210], { size: 110, isBold: true });
  page.drawText('KITCHEN, BATH AND LIVING ROOM', [1140, 310], { size: 36 });
  drawSouthElevation(new View(page.sheet, [456, 1160], 36), false);
  drawNotes(page, [260, 1320], 'SHEET INDEX', sheetIndex);
  drawNotes(page, [900, 1320], 'PROJECT DATA', [
    'Floor area: 1,064 sq ft',
    'Occupancy: single-family',
    'Construction: wood frame',
  ]);
  drawNotes(page, [1540, 1320], 'SCOPE OF WORK', [
    'Open the kitchen to the living room.',
    'Replace cabinets, counters and floors.',
    'Rebuild the bath with a tiled shower.',
  ]);
}
