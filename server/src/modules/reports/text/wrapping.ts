import { LineBreaker } from 'linebreak';
import { splitGraphemes } from './runs.js';

const ELLIPSIS = '…';

interface WrapOptions {
  width: number;
  maxLineCount: number;
  measureWidth: (text: string) => number;
}

function appendEllipsis(line: string, { width, measureWidth }: WrapOptions): string {
  const graphemes = splitGraphemes(line);
  while (graphemes.length > 0 && measureWidth(graphemes.join('') + ELLIPSIS) > width) {
    graphemes.pop();
  }
  return graphemes.join('').trimEnd() + ELLIPSIS;
}

/** Breaks `paragraph` where Unicode allows, and inside a word only when it is wider than a line. */
export function wrapText(paragraph: string, options: WrapOptions): string[] {
  const { width, maxLineCount, measureWidth } = options;
  if (measureWidth(paragraph) <= width) return [paragraph];
  const pieces = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    measureWidth(substring) > width ? splitGraphemes(substring) : substring,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const pieceWidth = measureWidth(piece);
    if (line && lineWidth + pieceWidth > width) {
      if (lines.length + 1 === maxLineCount) return [...lines, appendEllipsis(line, options)];
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += pieceWidth;
  }
  return [...lines, line];
}
