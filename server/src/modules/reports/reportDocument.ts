import { readFile } from 'node:fs/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import PdfDocument from 'pdfkit';
import type { ReportData } from './reportData.js';

const FONTS_DIRECTORY = fileURLToPath(new URL('../../../assets/fonts/', import.meta.url));
const TRUSS_PATH = 'M8 33L24 13L40 33ZM24 13V33M16 23L24 33L32 23';

/** A US Letter page, in points. */
const PAGE = { left: 48, right: 564, top: 48, bottom: 724, width: 516, footerTop: 746 };
const PHOTO = { width: 104, height: 78 };
const ROW_PADDING = 10;
const STATUS_WIDTH = 84;
const GROUP_HEADING_HEIGHT = 34;

export const colors = {
  text: '#0F172A',
  muted: '#556378',
  line: '#E2E8F0',
  fill: '#F1F5F9',
  brand: '#2563EB',
  danger: '#B91C1C',
  warning: '#A14A08',
  success: '#15703A',
};

interface TextStyle {
  font: 'Regular' | 'SemiBold' | 'Bold';
  size: number;
  color: string;
}

const styles = {
  title: { font: 'Bold', size: 24, color: colors.text },
  heading: { font: 'SemiBold', size: 12, color: colors.text },
  body: { font: 'Regular', size: 10, color: colors.text },
  detail: { font: 'Regular', size: 9, color: colors.muted },
  label: { font: 'SemiBold', size: 9, color: colors.muted },
} satisfies Record<string, TextStyle>;

export interface ReportRow {
  title: string;
  lines: { text: string; style: 'body' | 'detail' }[];
  status: { label: string; color: string };
  photoPath: string | undefined;
}

/** The layout that the punch list and the selections report share. No row spans two pages. */
export class ReportDocument {
  readonly pdf: PDFKit.PDFDocument;
  private cursorY = PAGE.top;

  constructor(
    private readonly title: string,
    private readonly data: ReportData,
  ) {
    this.pdf = new PdfDocument({
      size: 'LETTER',
      margin: 0,
      bufferPages: true,
      lang: 'en-US',
      info: { Title: `${title}: ${data.project.name}`, Creator: 'Kingpost' },
    });
    // The built-in fonts drop every character outside Latin-1.
    for (const font of ['Regular', 'SemiBold', 'Bold'])
      this.pdf.registerFont(font, `${FONTS_DIRECTORY}Inter-${font}.ttf`);
  }

  drawHeader(counts: [label: string, count: number][]): void {
    const { project, formatter, createdAt, filterNames, includesTeamOnly } = this.data;
    this.drawLogo();
    this.writeLine(this.title, styles.title, PAGE.width - 60);
    this.writeLine(project.name, styles.heading, PAGE.width - 60);
    this.writeLine(
      [project.siteLabel, formatter.formatDate(createdAt)].filter(Boolean).join(' · '),
      styles.detail,
    );
    if (filterNames.length > 0)
      this.writeLine(`Filtered by ${filterNames.join(', ')}`, styles.detail);
    if (includesTeamOnly)
      this.writeLine('Includes team-only items. Not for clients.', {
        ...styles.label,
        color: colors.warning,
      });

    const tileWidth = (PAGE.width + 8) / counts.length;
    const top = this.cursorY + 10;
    counts.forEach(([label, count], index) => {
      const left = PAGE.left + index * tileWidth;
      this.pdf.roundedRect(left, top, tileWidth - 8, 48, 8).fill(colors.fill);
      this.setStyle({ ...styles.title, size: 17 }).text(String(count), left + 12, top + 7);
      this.setStyle(styles.detail).text(label, left + 12, top + 29);
    });
    this.cursorY = top + 52;
  }

  /** Draws rows under a heading, which is repeated on every page that they reach. */
  async drawGroup(heading: string, rows: ReportRow[]): Promise<void> {
    for (const [index, row] of rows.entries()) {
      const height = this.measureRow(row);
      const hasPageBreak = this.reserveHeight(height + (index === 0 ? GROUP_HEADING_HEIGHT : 0));
      if (index === 0) this.drawGroupHeading(`${heading} · ${rows.length}`);
      else if (hasPageBreak) this.drawGroupHeading(`${heading} (continued)`);
      this.drawRow(row, height, row.photoPath ? await readFile(row.photoPath) : undefined);
      await yieldToEventLoop();
    }
  }

  drawNotice(text: string): void {
    this.cursorY += 24;
    this.writeLine(text, styles.body);
  }

  drawSignatureLines(labels: string[]): void {
    this.reserveHeight(labels.length * 52 + 8);
    for (const label of labels) {
      this.cursorY += 52;
      for (const [text, left, right] of [
        [label, PAGE.left, 400],
        ['Date', 424, PAGE.right],
      ] as const) {
        this.pdf
          .moveTo(left, this.cursorY)
          .lineTo(right, this.cursorY)
          .lineWidth(0.75)
          .stroke(colors.muted);
        this.setStyle(styles.detail).text(text, left, this.cursorY + 4);
      }
    }
  }

  /** Writes the footers and ends the stream. */
  finish(): void {
    const pageCount = this.pdf.bufferedPageRange().count;
    const footer = [
      this.title,
      this.data.includesTeamOnly && 'Includes team-only items',
      this.data.project.name,
    ]
      .filter(Boolean)
      .join(' · ');
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      this.pdf.switchToPage(pageIndex);
      this.setStyle(styles.detail)
        .text(footer, PAGE.left, PAGE.footerTop, {
          width: PAGE.width - STATUS_WIDTH,
          height: 12,
          ellipsis: true,
        })
        .text(`Page ${pageIndex + 1} of ${pageCount}`, PAGE.left, PAGE.footerTop, {
          width: PAGE.width,
          align: 'right',
        });
    }
    this.pdf.end();
  }

  private setStyle({ font, size, color }: TextStyle): PDFKit.PDFDocument {
    return this.pdf.font(font).fontSize(size).fillColor(color);
  }

  private writeLine(text: string, style: TextStyle, width = PAGE.width): void {
    this.cursorY =
      this.setStyle(style).text(text, PAGE.left, this.cursorY, {
        width,
        height: 60,
        ellipsis: true,
      }).y + 3;
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  private reserveHeight(height: number): boolean {
    if (this.cursorY + height <= PAGE.bottom) return false;
    this.pdf.addPage();
    this.cursorY = PAGE.top;
    return true;
  }

  private drawLogo(): void {
    this.pdf
      .save()
      .translate(PAGE.right - 40, PAGE.top)
      .scale(40 / 48);
    this.pdf.roundedRect(0, 0, 48, 48, 12).fill(colors.brand);
    this.pdf
      .path(TRUSS_PATH)
      .lineWidth(2.6)
      .lineCap('round')
      .lineJoin('round')
      .stroke('#FFFFFF')
      .restore();
  }

  private drawRule(color: string): void {
    this.pdf
      .moveTo(PAGE.left, this.cursorY)
      .lineTo(PAGE.right, this.cursorY)
      .lineWidth(0.75)
      .stroke(color);
  }

  private drawGroupHeading(text: string): void {
    this.setStyle({ ...styles.label, color: colors.brand }).text(
      text.toUpperCase(),
      PAGE.left,
      this.cursorY + 18,
      { width: PAGE.width, height: 12, ellipsis: true },
    );
    this.cursorY += GROUP_HEADING_HEIGHT;
    this.drawRule(colors.brand);
  }

  private layOutText(row: ReportRow) {
    const left = PAGE.left + (row.photoPath ? PHOTO.width + 14 : 0);
    const width = PAGE.right - STATUS_WIDTH - left;
    const blocks = [
      { text: row.title, style: styles.heading },
      ...row.lines.map(line => ({ text: line.text, style: styles[line.style] })),
    ];
    return blocks.map(({ text, style }) => {
      const singleLineText = text.replace(/\s+/g, ' ');
      return {
        text: singleLineText,
        style,
        left,
        width,
        height: this.setStyle(style).heightOfString(singleLineText, { width }) + 3,
      };
    });
  }

  private measureRow(row: ReportRow): number {
    const textHeight = this.layOutText(row).reduce((sum, block) => sum + block.height, 0);
    return Math.max(textHeight, row.photoPath ? PHOTO.height : 0) + 2 * ROW_PADDING;
  }

  private drawRow(row: ReportRow, height: number, photo: Buffer | undefined): void {
    const top = this.cursorY + ROW_PADDING;
    if (photo) {
      this.pdf.roundedRect(PAGE.left, top, PHOTO.width, PHOTO.height, 4).fill(colors.fill);
      // The whole photo is shown, because its markup can be at any edge.
      this.pdf.image(photo, PAGE.left, top, {
        fit: [PHOTO.width, PHOTO.height],
        align: 'center',
        valign: 'center',
      });
    }
    let blockTop = top;
    for (const { text, style, left, width, height: blockHeight } of this.layOutText(row)) {
      this.setStyle(style).text(text, left, blockTop, { width });
      blockTop += blockHeight;
    }
    this.setStyle({ ...styles.label, color: row.status.color }).text(
      row.status.label,
      PAGE.right - STATUS_WIDTH,
      top + 2,
      { width: STATUS_WIDTH, align: 'right' },
    );
    this.cursorY += height;
    this.drawRule(colors.line);
  }
}
