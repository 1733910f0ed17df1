import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PdfDocument from 'pdfkit';
import { CAPTION_HEIGHT, drawFigure, figureSizes, type Figure } from './figures.js';
import type { ReportData } from './reportData.js';
import { colors, PAGE, textStyles } from './styles.js';
import { TextWriter, type TextBlock, type TextStyle } from './text/textWriter.js';

const TRUSS_PATH = 'M8 33L24 13L40 33ZM24 13V33M16 23L24 33L32 23';

const COMPANY_LOGO = { width: 140, height: 44 };
const ROW_PADDING = 10;
const STATUS_WIDTH = 84;
const GROUP_HEADING_HEIGHT = 34;
const BLOCK_GAP = 3;
const FIGURE_GAP = 8;
/** A row up to this height moves to the next page whole. A taller one breaks inside its notes. */
const MAX_UNBROKEN_HEIGHT = 320;

export interface ReportRow {
  title: string;
  lines: { text: string; style: 'body' | 'detail' }[];
  status: { label: string; color: string };
  /** A thumbnail left of the text. */
  photoPath?: string;
  /** Shown side by side below `lines`. */
  figures?: Figure[];
  /** Printed last and in full, with its line breaks. */
  notes?: string | null;
}

function sumHeights(blocks: TextBlock[], gap = 0): number {
  return blocks.reduce((sum, block) => sum + block.height + gap, 0);
}

/** The layout that the reports share. Only the notes of a row can span pages. */
export class ReportDocument {
  readonly pdf: PDFKit.PDFDocument;
  private readonly writer: TextWriter;
  private cursorY = PAGE.top;
  private sectionTitle?: string;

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
    this.writer = new TextWriter(this.pdf);
  }

  loadFonts(): Promise<void> {
    return this.writer.loadFonts();
  }

  /** Begins one of several reports in a document. `drawHeader` then prints `title`. */
  startSection(title: string): void {
    if (this.sectionTitle) this.reserveHeight(Infinity);
    this.sectionTitle = title;
  }

  drawHeader(counts: [label: string, count: number | string][]): void {
    const { project, company, formatter, createdAt, filterNames, includesTeamOnly } = this.data;
    if (company) this.drawCompany(company);
    else this.drawLogo();
    this.drawParagraph(this.sectionTitle ?? this.title, textStyles.title, PAGE.width - 60);
    this.drawParagraph(project.name, textStyles.heading, PAGE.width - 60);
    this.drawParagraph(
      [project.siteLabel, formatter.formatDate(createdAt)].filter(Boolean).join(' · '),
      textStyles.detail,
    );
    if (filterNames.length > 0)
      this.drawParagraph(`Filtered by ${filterNames.join(', ')}`, textStyles.detail);
    if (includesTeamOnly)
      this.drawParagraph('Includes team-only items. Not for clients.', {
        ...textStyles.label,
        color: colors.warning,
      });

    const tileWidth = (PAGE.width + 8) / counts.length;
    const top = this.cursorY + 10;
    counts.forEach(([label, count], index) => {
      const left = PAGE.left + index * tileWidth;
      this.pdf.roundedRect(left, top, tileWidth - 8, 48, 8).fill(colors.fill);
      const box = { left: left + 12, width: tileWidth - 32 };
      this.writer.drawText(String(count), textStyles.count, { ...box, top: top + 7 });
      this.writer.drawText(label, textStyles.detail, { ...box, top: top + 29 });
    });
    this.cursorY = top + 52;
  }

  /** Draws rows under a heading, which is repeated on every page that they reach. */
  async drawGroup(heading: string, rows: ReportRow[]): Promise<void> {
    for (const [index, row] of rows.entries()) {
      const layout = this.layOutRow(row);
      const headingHeight = index === 0 ? GROUP_HEADING_HEIGHT : 0;
      const hasPageBreak = this.reserveHeight(layout.unbrokenHeight + headingHeight);
      if (index === 0) this.drawGroupHeading(`${heading} · ${rows.length}`);
      else if (hasPageBreak) this.drawGroupHeading(`${heading} (continued)`);

      const top = this.cursorY + ROW_PADDING;
      await this.drawFigures(layout.thumbnails, top);
      this.drawRowText(layout.blocks, row.status);
      await this.drawFigures(row.figures ?? [], top + layout.figuresOffset);
      this.cursorY = top + layout.notesOffset;
      await this.drawNotes(layout.noteLines, `${row.title} (continued)`);
      this.cursorY += ROW_PADDING;
      this.drawRule(colors.line);
      await yieldToEventLoop();
    }
  }

  drawNotice(text: string): void {
    this.cursorY += 24;
    this.drawParagraph(text, textStyles.body);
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
        this.writer.drawText(text, textStyles.detail, {
          left,
          top: this.cursorY + 4,
          width: right - left,
        });
      }
    }
  }

  /** Writes the footers and ends the stream. */
  async finish(): Promise<void> {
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
      const box = { left: PAGE.left, top: PAGE.footerTop, maxLineCount: 1 };
      this.writer.drawText(footer, textStyles.detail, { ...box, width: PAGE.width - STATUS_WIDTH });
      this.writer.drawText(`Page ${pageIndex + 1} of ${pageCount}`, textStyles.detail, {
        ...box,
        width: PAGE.width,
        align: 'right',
      });
      await yieldToEventLoop();
    }
    this.pdf.end();
  }

  private drawParagraph(text: string, style: TextStyle, width = PAGE.width): void {
    const box = { left: PAGE.left, top: this.cursorY, width, maxLineCount: 4 };
    this.cursorY += this.writer.drawText(text, style, box) + BLOCK_GAP;
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  private reserveHeight(height: number): boolean {
    if (this.cursorY + height <= PAGE.bottom) return false;
    this.pdf.addPage();
    this.cursorY = PAGE.top;
    return true;
  }

  private drawCompany({ name, logo }: NonNullable<ReportData['company']>): void {
    const { width, height } = COMPANY_LOGO;
    if (logo)
      this.pdf.image(logo, PAGE.right - width, PAGE.top - 14, {
        fit: [width, height],
        align: 'right',
        valign: 'bottom',
      });
    this.cursorY += 12;
    this.drawParagraph(name, { ...textStyles.heading, size: 14 }, PAGE.width - width - 12);
    this.cursorY += 8;
    this.drawRule(colors.line);
    this.cursorY += 14;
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
    this.writer.drawText(
      text.toUpperCase(),
      { ...textStyles.label, color: colors.brand },
      { left: PAGE.left, top: this.cursorY + 18, width: PAGE.width, maxLineCount: 1 },
    );
    this.cursorY += GROUP_HEADING_HEIGHT;
    this.drawRule(colors.brand);
  }

  private layOutRow({ title, lines, photoPath, figures = [], notes }: ReportRow) {
    const { thumbnail } = figureSizes;
    const left = PAGE.left + (photoPath ? thumbnail.width + 14 : 0);
    const box = { left, width: PAGE.right - STATUS_WIDTH - left };
    const blocks = [
      this.writer.layOutBlock(title, textStyles.heading, box),
      ...lines.map(({ text, style }) => this.writer.layOutBlock(text, textStyles[style], box)),
    ];
    const notesBox = { left: PAGE.left, width: PAGE.width };
    const noteLines = notes ? this.writer.layOutLines(notes, textStyles.body, notesBox) : [];
    const textHeight = Math.max(sumHeights(blocks, BLOCK_GAP), photoPath ? thumbnail.height : 0);
    const figureHeights = figures.map(({ size }) => figureSizes[size].height + CAPTION_HEIGHT);
    const figuresOffset = textHeight + BLOCK_GAP;
    const notesOffset =
      figures.length > 0 ? figuresOffset + Math.max(...figureHeights) + BLOCK_GAP : figuresOffset;
    const headHeight = notesOffset + 2 * ROW_PADDING;
    const height = headHeight + sumHeights(noteLines);
    const thumbnails: Figure[] = photoPath
      ? [{ size: 'thumbnail', loadImage: () => this.data.readPhoto(photoPath) }]
      : [];
    return {
      thumbnails,
      blocks,
      noteLines,
      figuresOffset,
      notesOffset,
      unbrokenHeight:
        height <= MAX_UNBROKEN_HEIGHT ? height : headHeight + sumHeights(noteLines.slice(0, 3)),
    };
  }

  private async drawFigures(figures: Figure[], top: number): Promise<void> {
    let left = PAGE.left;
    for (const figure of figures) {
      await drawFigure(this.pdf, this.writer, figure, { left, top });
      left += figureSizes[figure.size].width + FIGURE_GAP;
    }
  }

  private async drawNotes(lines: TextBlock[], continuationHeading: string): Promise<void> {
    for (const line of lines) {
      if (this.reserveHeight(line.height)) {
        this.drawGroupHeading(continuationHeading);
        this.cursorY += ROW_PADDING;
        await yieldToEventLoop();
      }
      this.writer.drawBlock(line, this.cursorY);
      this.cursorY += line.height;
    }
  }

  private drawRowText(blocks: TextBlock[], status: ReportRow['status']): void {
    const top = this.cursorY + ROW_PADDING;
    let blockTop = top;
    for (const block of blocks) {
      this.writer.drawBlock(block, blockTop);
      blockTop += block.height + BLOCK_GAP;
    }
    this.writer.drawText(
      status.label,
      { ...textStyles.label, color: status.color },
      { left: PAGE.right - STATUS_WIDTH, top: top + 2, width: STATUS_WIDTH, align: 'right' },
    );
  }
}

/** Draws a document and returns its ended stream. */
export async function renderReport(
  title: string,
  data: ReportData,
  draw: (document: ReportDocument) => Promise<void>,
): Promise<PDFKit.PDFDocument> {
  const document = new ReportDocument(title, data);
  await document.loadFonts();
  await draw(document);
  await document.finish();
  return document.pdf;
}
