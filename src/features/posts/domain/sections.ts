export interface Section {
  heading?: string;
  text: string;
}

/**
 * Splits a weekly update at blank lines. A block's first line is its heading if it ends with a
 * colon. The server lays out the e-mail by the same rule.
 */
export function parseSections(text: string): Section[] {
  return text.split(/\n\s*\n/).map(block => {
    const [firstLine = '', ...lines] = block.split('\n').map(line => line.trim());
    return firstLine.endsWith(':') && lines.length > 0
      ? { heading: firstLine.slice(0, -1), text: lines.join('\n') }
      : { text: block.trim() };
  });
}
