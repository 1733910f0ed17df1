import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getDefaultFontPath, type FontWeight } from './fonts.js';
import { detectDirection, splitRuns, type TextRun } from './runs.js';
import { wrapText } from './wrapping.js';

/** Both are multiples of the font size. */
const LINE_HEIGHT = 1.25;
const BASELINE_OFFSET = 0.97;

export interface TextStyle {
  weight: FontWeight;
  size: number;
  color: string;
}

interface TextBox {
  left: number;
  width: number;
  maxLineCount?: number;
  align?: 'left' | 'right';
}

export interface TextBlock {
  lines: { left: number; runs: TextRun[] }[];
  style: TextStyle;
  height: number;
}

/** Lays out and draws paragraphs with font fallback and bidirectional text, which pdfkit lacks. */
export class TextWriter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  /** A font's first use takes tens of milliseconds, so requests are served between the weights. */
  async loadFonts(): Promise<void> {
    for (const weight of [400, 600, 700] as const) {
      await yieldToEventLoop();
      this.pdf.font(getDefaultFontPath(weight)).widthOfString('Aa');
    }
    await yieldToEventLoop();
  }

  /** Lays out `text` as one paragraph. Text beyond `maxLineCount` lines ends in an ellipsis. */
  layOutBlock(text: string, style: TextStyle, box: TextBox): TextBlock {
    const { left, width, maxLineCount = Infinity, align = 'left' } = box;
    const paragraph = text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
    const direction = detectDirection(paragraph);
    const toRuns = (line: string) => splitRuns(line, style.weight, direction);
    const measureWidth = (line: string) =>
      toRuns(line).reduce((sum, run) => sum + this.measureRun(run, style), 0);
    const lines = wrapText(paragraph, { width, maxLineCount, measureWidth }).map(line => ({
      left: align === 'right' ? left + width - measureWidth(line) : left,
      runs: toRuns(line),
    }));
    return { lines, style, height: lines.length * style.size * LINE_HEIGHT };
  }

  /** Lays out `text` with its line breaks, as one block per line. Adjacent blank lines become one. */
  layOutLines(text: string, style: TextStyle, box: TextBox): TextBlock[] {
    const height = style.size * LINE_HEIGHT;
    return text
      .split(/\r\n|[\n\r\u2028\u2029]/)
      .map(paragraph => paragraph.trim())
      .filter((paragraph, index, paragraphs) => paragraph || paragraphs[index - 1])
      .flatMap(paragraph => this.layOutBlock(paragraph, style, box).lines)
      .map(line => ({ lines: [line], style, height }));
  }

  drawBlock({ lines, style }: TextBlock, top: number): void {
    for (const [index, line] of lines.entries()) {
      const baseline = top + (index * LINE_HEIGHT + BASELINE_OFFSET) * style.size;
      let left = line.left;
      for (const run of line.runs) {
        this.pdf
          .font(run.fontPath, style.size)
          .fillColor(style.color)
          .text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
        left += this.measureRun(run, style);
      }
    }
  }

  /** Lays out and draws `text`, and returns its height. */
  drawText(text: string, style: TextStyle, box: TextBox & { top: number }): number {
    const block = this.layOutBlock(text, style, box);
    this.drawBlock(block, box.top);
    return block.height;
  }

  private measureRun({ text, fontPath }: TextRun, { size }: TextStyle): number {
    return this.pdf.font(fontPath, size).widthOfString(text);
  }
}
