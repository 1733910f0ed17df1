import {
  drawFixtures,
  drawFurniture,
  drawKitchen,
  drawRoomNames,
  drawWalls,
  type Design,
} from './house.js';
import { drawNotes, drawViewTitle, SHEET_SIZE } from './titleBlock.js';
import { HALFTONE, View, type Point } from './view.js';

const CIRCUIT_COLOR = '#1D4ED8';

const FLOOR_ORIGIN = 290;
const POINTS_PER_FOOT = 36;

function createFloorView(sheet: PDFKit.PDFDocument): View {
  return new View(sheet, [FLOOR_ORIGIN, FLOOR_ORIGIN], POINTS_PER_FOOT);
}

/** Converts a point of the house to fractions of the floor plan's sheet. */
export function locateOnFloorPlan([x, y]: Point) {
  return {
    x: (FLOOR_ORIGIN + x * POINTS_PER_FOOT) / SHEET_SIZE[0],
    y: (FLOOR_ORIGIN + y * POINTS_PER_FOOT) / SHEET_SIZE[1],
  };
}

function drawCallout(view: View, [x, y]: Point, sheetNumber: string): void {
  view.drawCircle([x, y], 0.95, { fill: 'white' });
  view.drawPath(`M${x - 0.95} ${y} h1.9`);
  view.drawText('1', [x, y - 0.4]);
  view.drawText(sheetNumber, [x, y + 0.35]);
}

export function drawFloorPlan(page: View, design: Design): void {
  const view = createFloorView(page.sheet);
  drawFurniture(view);
  drawKitchen(view, design);
  drawFixtures(view);
  drawWalls(view, design);
  drawRoomNames(view);
  view.drawRectangle([16.8, 2.6, 0.4, 10.8], { isDashed: true });
  view.drawText('NEW LVL BEAM ABOVE', [17.8, 8], { isVertical: true });
  view.drawDimensions('x', -3.8, [0, 17, 38]);
  view.drawDimensions('x', -2.2, [0, 6, 11, 20, 24, 28, 34, 38]);
  view.drawDimensions('x', 30.2, [0, 6, 20, 29, 38]);
  view.drawDimensions('y', -2, [0, 16, 22, 28]);
  view.drawDimensions('y', -3.6, [0, 28]);
  view.drawDimensions('x', 4.9, [2.35, design.islandX, design.islandX + 7]);
  drawCallout(view, [14.6, 13.4], 'A-102');
  drawCallout(view, [17, 32.4], 'A-201');
  if (design.hasBathWindow) view.drawCloud([30.3, 27.1, 3.9, 1.9]);
  drawViewTitle(page, [160, 1580], 1, 'Floor plan', '1/2');
  drawNotes(page, [1800, 200], 'PLAN NOTES', [
    '1. Dimensions are to the face of stud.',
    '2. Verify all dimensions in the field.',
    '3. Add blocking for every wall cabinet.',
    '4. Lace new oak into the existing floor.',
    '5. Use tempered glass at the shower.',
    '6. Slope the shower floor 1/4" per foot.',
  ]);
  drawNotes(page, [1800, 520], 'DOORS', [
    'Entry: 3068 fir, half lite',
    'Pantry: 2668 shaker, reeded glass',
    'Bath and laundry: 2868 shaker',
    'Garden: pair of 3068, full lite',
  ]);
  page.drawCircle([1960, 1500], 56, { weight: 2 });
  page.drawPath('M1960 1444 l22 100 l-22 -24 l-22 24 Z', { fill: 'black' });
  page.drawText('N', [1960, 1420], { size: 26, isBold: true });
}

export function drawKitchenPlan(page: View, design: Design): void {
  const view = new View(page.sheet, [300, 260], 72);
  page.sheet.save().rect(260, 220, 1340, 1230).clip();
  drawKitchen(view, design);
  drawWalls(view, design);
  page.sheet.restore();
  view.drawText('KITCHEN', [9.5, 13], { size: 40, isBold: true });
  view.drawDimensions('x', -1.3, [0, 6, 11, 17]);
  view.drawDimensions('y', -1.3, [0, 5.5, 8.5, 12.5, 16]);
  view.drawDimensions('x', 5.2, [2.35, design.islandX, design.islandX + 7, 16.8]);
  view.drawDimensions('y', design.islandX + 7.9, [2.35, 6, 9.5]);
  view.drawNote('APRON SINK, CENTERED ON THE WINDOW', [19.5, 3.2], [9.5, 1.8]);
  view.drawNote('COUNTERTOP WITH A 12" OVERHANG', [19.5, 8.6], [design.islandX + 6.4, 9]);
  view.drawNote('SAGE GREEN SHAKER CABINETS', [19.5, 11.6], [1.9, 11.6]);
  drawViewTitle(page, [160, 1580], 1, 'Enlarged kitchen plan', '1');
}

export function drawPowerPlan(page: View, design: Design): void {
  const view = createFloorView(page.sheet);
  drawKitchen(view, design, HALFTONE);
  drawFixtures(view, HALFTONE);
  drawWalls(view, design, HALFTONE);
  drawRoomNames(view, HALFTONE);
  const circuits: Point[][] = [
    [
      [4.2, 14],
      [4.2, 9],
      [4.2, 4],
      [9, 4],
      [14, 4],
    ],
    [
      [21, 14.5],
      [21, 4],
      [27, 4],
      [34, 5],
      [34, 13],
      [27, 14.5],
    ],
    [
      [18, 19],
      [15, 23],
      [11, 23],
    ],
    [
      [31, 20.5],
      [35.4, 21.3],
      [36, 24],
    ],
  ];
  const style = { color: CIRCUIT_COLOR, weight: 2.2 };
  for (const lights of circuits) {
    const arcs = lights.map(light => light.join(' ')).join(' A9 9 0 0 1 ');
    view.drawPath(`M${arcs}`, { ...style, isDashed: true });
    for (const [x, y] of lights) {
      view.drawCircle([x, y], 0.42, { ...style, fill: 'white' });
      view.drawPath(`M${x - 0.65} ${y} h1.3 M${x} ${y - 0.65} v1.3`, style);
    }
  }
  for (const x of [3.5, 5.4, 13, 15.6, 19, 26, 36]) {
    view.drawCircle([x, 0.85], 0.3, { ...style, fill: 'white' });
    view.drawPath(`M${x - 0.1} 0.25 v1.1 M${x + 0.1} 0.25 v1.1`, style);
  }
  drawViewTitle(page, [160, 1580], 1, 'Power and lighting', '1/2');
  drawNotes(page, [1800, 200], 'ELECTRICAL NOTES', [
    '1. Counter outlets are GFCI, 44" high.',
    '2. Give the range a 50 A circuit.',
    '3. Put every ceiling light on a dimmer.',
    '4. Interconnect the smoke alarms.',
  ]);
}
