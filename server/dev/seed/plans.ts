import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** A room as [name, x, y, width, height], in points on a landscape letter sheet. */
export type PlanRoom = [name: string, x: number, y: number, width: number, height: number];

const POINTS_PER_FOOT = 16;
const DOOR_WIDTH = 40;

function drawRoom(sheet: PDFKit.PDFDocument, [name, x, y, width, height]: PlanRoom): void {
  const dimensions = `${Math.round(width / POINTS_PER_FOOT)}' x ${Math.round(height / POINTS_PER_FOOT)}'`;
  const [doorX, doorY] = [x + 20, y + height];
  sheet.lineWidth(4).rect(x, y, width, height).stroke('#1E293B');
  sheet
    .lineWidth(0.8)
    .path(
      `M${doorX} ${doorY} v${-DOOR_WIDTH} a${DOOR_WIDTH} ${DOOR_WIDTH} 0 0 1 ${DOOR_WIDTH} ${DOOR_WIDTH}`,
    )
    .stroke();
  sheet
    .font('Helvetica-Bold')
    .fontSize(12)
    .text(name.toUpperCase(), x, y + height / 2 - 16, { width, align: 'center' });
  sheet.font('Helvetica').fontSize(10).text(dimensions, { width, align: 'center' });
}

/** Draws one sheet per title, each with the rooms and a title block. */
export function drawPlan(
  projectName: string,
  sheetTitles: string[],
  rooms: PlanRoom[],
): Promise<Buffer> {
  const document = new PdfDocument({
    size: 'LETTER',
    layout: 'landscape',
    margin: 0,
    autoFirstPage: false,
  });
  sheetTitles.forEach((title, index) => {
    const sheet = document.addPage();
    sheet.lineWidth(1).rect(24, 24, 744, 564).rect(24, 528, 744, 60).stroke('#1E293B');
    for (const room of rooms) drawRoom(sheet, room);
    sheet
      .font('Helvetica-Bold')
      .fontSize(16)
      .text(title, 40, 542)
      .text(`Sketch ${index + 1}`, 680, 550);
    sheet.font('Helvetica').fontSize(10).text(`${projectName} · Reyes Building Co.`, 40, 564);
  });
  document.end();
  return buffer(document);
}
