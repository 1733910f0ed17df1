/** Upper bounds for the bold system font, in ems. The first matching pattern applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  // Ideographs, Hangul and emoji.
  [/[\u2E80-\u{10FFFF}]/u, 1.3],
  [/[MWmw@%]/, 1],
  [/[ ijlI.,:;!'/]/, 0.4],
  [/[a-z0-9“”-]/, 0.62],
  [/[\x20-\x7E]/, 0.8],
];
const OTHER_CHARACTER_WIDTH = 1.05;

function estimateCharacterWidth(character: string): number {
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? OTHER_CHARACTER_WIDTH;
}

/** Returns an upper bound in ems. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Appends each part to the last line while that stays within `maxWidth`. */
function fillLines(parts: string[], separator: string, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const extendedLine = `${lines.at(-1)}${separator}${part}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

/** Breaks at spaces, and inside a word only when it is wider than `maxWidth`, in ems. */
export function wrapText(text: string, maxWidth: number): string[] {
  const words = text.split(/\s+/).flatMap(word => fillLines([...word], '', maxWidth));
  return fillLines(words, ' ', maxWidth);
}

/**
 * Converts straight double quotes, as the iOS keyboard does. react-native-svg's web rasterizer
 * replaces a straight one with an apostrophe, which would turn inches into feet.
 */
export function toTypographicQuotes(text: string): string {
  return text.replace(/(^|\s)"/g, '$1“').replace(/"/g, '”');
}
