import { foldText } from '../../../shared/format/folding';

const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the indexes of the characters that belong to a match of any term. */
function findMatchedIndexes(characters: string[], terms: RegExp[]): Set<number> {
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    for (const { 0: text, index: offset } of foldedText.matchAll(new RegExp(term, 'g'))) {
      const endIndex = sourceIndexes[offset + text.length] ?? characters.length;
      for (let index = sourceIndexes[offset]!; index < endIndex; index++) matchedIndexes.add(index);
    }
  }
  return matchedIndexes;
}

/** Splits an excerpt around the first match into matching and other segments. */
export function highlightMatches(text: string, terms: RegExp[]): TextSegment[] {
  const characters = [...text.replace(/\s+/g, ' ')];
  const matchedIndexes = findMatchedIndexes(characters, terms);
  const firstMatchIndex = characters.findIndex((_character, index) => matchedIndexes.has(index));
  const leadIndex = Math.max(0, firstMatchIndex - EXCERPT_LEAD_LENGTH);
  const wordOffset =
    leadIndex > 0 ? characters.slice(leadIndex, firstMatchIndex).indexOf(' ') + 1 : 0;
  const startIndex = leadIndex + wordOffset;

  const segments: TextSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(startIndex, startIndex + EXCERPT_LENGTH).forEach((character, offset) => {
    const isMatch = matchedIndexes.has(startIndex + offset);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
