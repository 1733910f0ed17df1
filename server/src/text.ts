/** Returns the form in which names and tags are compared. */
export function foldCase(text: string): string {
  return text.trim().normalize().toLowerCase();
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
