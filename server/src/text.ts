/**
 * Removes the differences that a reader cannot see: Unicode composition and width, invisible marks,
 * and the quotes, dashes and spaces that phone keyboards substitute. Password hashes depend on it.
 */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Returns the form in which names and tags are compared. */
export function foldCase(text: string): string {
  return normalizeTypedText(text).trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Truncates `text` to `maxLength` code points, and appends an ellipsis if it was longer. */
export function ellipsizeText(text: string, maxLength: number): string {
  const truncatedText = truncateText(text, maxLength);
  return truncatedText === text ? text : `${truncatedText.trimEnd()}…`;
}
