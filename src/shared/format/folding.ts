const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** "1½" must not become "11/2". */
const FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
/** Characters without a Unicode decomposition, and those that phone keyboards substitute. */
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
  '×': 'x',
  '⁄': '/',
  '–': '-',
  '—': '-',
  '‐': '-',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents, fractions, quotes and dashes. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .replace(FRACTION_PATTERN, ' $&')
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character] ?? character);
}
