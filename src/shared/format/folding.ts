const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Characters without a Unicode decomposition, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents and quote styles. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character] ?? character);
}
