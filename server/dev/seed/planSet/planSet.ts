import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { drawCover, drawElevations } from './elevationViews.js';
import { drawFloorPlan, drawKitchenPlan, drawPowerPlan } from './planViews.js';
import { drawTitleBlock, SHEET_SIZE } from './titleBlock.js';
import { View } from './view.js';

const REVISIONS = [
  { letter: 'A', description: 'Permit set' },
  { letter: 'B', description: 'Construction set' },
  { letter: 'C', description: 'Island and bath window' },
];

/** Revision C moves the island, adds a bath window and a power plan, and keeps the cover as it was. */
export function drawPlanSet(revision: 'B' | 'C'): Promise<Buffer> {
  const isRevised = revision === 'C';
  const design = { islandX: isRevised ? 6.5 : 6, hasBathWindow: isRevised };
  const drawings = [
    { number: 'A-101', title: 'Floor plan', draw: drawFloorPlan },
    { number: 'A-102', title: 'Kitchen', draw: drawKitchenPlan },
    { number: 'A-201', title: 'Elevations', draw: drawElevations },
  ];
  const sheetIndex = drawings.map(({ number, title }) => `${number}   ${title}`);
  if (isRevised) drawings.push({ number: 'E-101', title: 'Power plan', draw: drawPowerPlan });

  const document = new PdfDocument({ size: SHEET_SIZE, margin: 0 });
  const page = new View(document, [0, 0], 1);
  drawCover(page, sheetIndex);
  drawTitleBlock(page, { number: 'G-001', title: 'Cover', revisions: REVISIONS.slice(0, 2) });
  for (const { draw, ...name } of drawings) {
    document.addPage();
    draw(page, design);
    drawTitleBlock(page, { ...name, revisions: REVISIONS.slice(0, isRevised ? 3 : 2) });
  }
  document.end();
  return buffer(document);
}
