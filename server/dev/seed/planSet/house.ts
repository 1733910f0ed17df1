// The ground floor, in feet from its north-west corner.
import { HALFTONE, INK, type Point, type Rectangle, type View } from './view.js';

export interface Design {
  /** The island's distance from the west wall. */
  islandX: number;
  hasBathWindow: boolean;
}

const WALLS: Rectangle[] = [
  [-0.25, -0.25, 38.5, 0.5],
  [-0.25, 27.75, 38.5, 0.5],
  [-0.25, 0, 0.5, 28],
  [37.75, 0, 0.5, 28],
  [0, 15.8, 6.2, 0.4],
  [5.8, 16, 0.4, 12],
  [0, 21.8, 6, 0.4],
  [16.8, 0, 0.4, 2.6],
  [16.8, 13.4, 0.4, 3.2],
  [19.8, 17.8, 18, 0.4],
  [19.8, 18, 0.4, 10],
  [28.8, 18, 0.4, 10],
];
const WINDOWS: Rectangle[] = [
  [6, -0.25, 5, 0.5],
  [20, -0.25, 4, 0.5],
  [9.5, 27.75, 7, 0.5],
  [37.75, 2, 0.5, 3],
  [37.75, 13, 0.5, 3],
];
const BATH_WINDOW: Rectangle = [31, 27.75, 2.5, 0.5];
/** The hinge, and the offsets from it to the closed and the open leaf's edge. */
const DOORS: [hinge: Point, closed: Point, open: Point][] = [
  [
    [3, 16],
    [2.5, 0],
    [0, 2.5],
  ],
  [
    [6, 22.6],
    [0, 2.6],
    [-2.6, 0],
  ],
  [
    [23, 28],
    [3, 0],
    [0, -3],
  ],
  [
    [29, 18.8],
    [0, 2.6],
    [2.6, 0],
  ],
  [
    [28, 0],
    [3, 0],
    [0, 3],
  ],
  [
    [34, 0],
    [-3, 0],
    [0, 3],
  ],
];
const ROOMS: [name: string, center: Point, finish: string][] = [
  ['KITCHEN', [9.5, 12.6], 'WHITE OAK'],
  ['LIVING', [23, 9], 'WHITE OAK'],
  ['DINING', [13, 18.2], 'WHITE OAK'],
  ['PANTRY', [3.4, 19.6], ''],
  ['LAUNDRY', [2.1, 24.6], ''],
  ['ENTRY', [24.5, 21.6], 'SLATE'],
  ['BATH', [32.6, 23], 'TILE'],
];

function drawDoor(view: View, [[x, y], closed, open]: (typeof DOORS)[number], color: string) {
  const radius = Math.hypot(...closed);
  const isClockwise = open[0] * closed[1] - open[1] * closed[0] > 0;
  view.drawPath(`M${x} ${y} l${closed.join(' ')}`, { weight: 26, color: 'white' });
  view.drawPath(`M${x} ${y} l${open.join(' ')}`, { weight: 4, color });
  view.drawPath(
    `M${x + open[0]} ${y + open[1]} A${radius} ${radius} 0 0 ${Number(isClockwise)} ${x + closed[0]} ${y + closed[1]}`,
    { weight: 1, color },
  );
}

export function drawWalls(view: View, design: Design, color = INK): void {
  for (const wall of WALLS) view.drawRectangle(wall, { fill: color, color });
  view.drawPath('M21.5 18 h6', { weight: 20, color: 'white' });
  for (const [x, y, width, height] of design.hasBathWindow ? [...WINDOWS, BATH_WINDOW] : WINDOWS) {
    view.drawRectangle([x, y, width, height], { fill: 'white', color });
    const glass = width > height ? `M${x} ${y + 0.25} h${width}` : `M${x + 0.25} ${y} v${height}`;
    view.drawPath(glass, { color });
  }
  for (const door of DOORS) drawDoor(view, door, color);
}

export function drawKitchen(view: View, { islandX }: Design, color = INK): void {
  const style = { color };
  view.drawPath('M0.25 12.5 h2.1 V2.35 H16.8', style);
  view.drawPath('M1.35 12.5 V1.35 H5.6 M11.4 1.35 H16.8', { color, weight: 0.8, isDashed: true });
  view.drawRectangle([7.1, 0.65, 2.8, 1.45], style);
  view.drawCircle([8.5, 1.4], 0.14, style);
  view.drawRectangle([10.3, 0.35, 2, 2], { color, isDashed: true });
  view.drawText('DW', [11.3, 1.8], style);
  view.drawRectangle([0.3, 5.5, 2.25, 3], { color, fill: 'white' });
  for (const x of [0.95, 1.9]) for (const y of [6.1, 7, 7.9]) view.drawCircle([x, y], 0.32, style);
  view.drawRectangle([0.3, 12.6, 2.5, 3.1], style);
  view.drawText('REF', [1.55, 14.15], style);
  view.drawRectangle([islandX, 6, 7, 3.5], { color, weight: 2.2 });
  view.drawText('ISLAND', [islandX + 3.5, 7.75], style);
  for (const offset of [1.2, 3.5, 5.8]) view.drawCircle([islandX + offset, 10.3], 0.6, style);
}

export function drawFixtures(view: View, color = INK): void {
  const style = { color };
  view.drawRectangle([34.4, 22.8, 3.35, 4.95], style);
  view.drawPath('M34.4 22.8 l3.35 4.95 m0 -4.95 l-3.35 4.95', { color, weight: 0.7 });
  view.drawCircle([36.075, 25.275], 0.2, { color, fill: 'white' });
  view.drawRectangle([33, 18.2, 4.75, 1.8], style);
  view.drawCircle([35.4, 19.15], 0.6, style);
  view.drawPath('M29.2 25 h0.7 v1.6 h-0.7 m0.7 -1.4 h0.7 a0.9 0.6 0 0 1 0 1.2 h-0.7', style);
  view.drawPath('M1.4 16.2 V20.7 H5.8', style);
  for (const [label, x] of [
    ['W', 0.5],
    ['D', 3.1],
  ] as const) {
    view.drawRectangle([x, 25.4, 2.3, 2.2], style);
    view.drawText(label, [x + 1.15, 26.5], style);
  }
  view.drawPath('M37.75 6.2 h-1.5 v5.6 h1.5 M36.25 7.4 l1.1 0.5 v2.2 l-1.1 0.5', style);
}

export function drawFurniture(view: View): void {
  const style = { color: HALFTONE };
  view.drawRectangle([9.5, 21.4, 7, 3.2], style);
  for (const x of [10.1, 12.3, 14.5])
    for (const y of [20, 24.8]) view.drawRectangle([x, y, 1.4, 1.2], style);
  view.drawPath('M26.5 5 h3 v8 h-3 Z m0.7 0 v8 m0 -4 h2.3', style);
  view.drawRectangle([31, 7, 2, 4], style);
  for (const x of [30.6, 33.4]) view.drawRectangle([x, 13.6, 2.3, 2.4], style);
}

export function drawRoomNames(view: View, color = INK): void {
  for (const [name, [x, y], finish] of ROOMS) {
    view.drawText(name, [x, y], { size: finish ? 30 : 22, isBold: true, color });
    if (finish) view.drawText(finish, [x, y + 0.75], { color });
  }
}
