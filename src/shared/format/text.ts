const numberFormat = new Intl.NumberFormat('en-US');

/** Formats "10,000". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats "1 post" or "3 posts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "Ana", "Ana and Ben" or "Ana, Ben and Cy". */
export function formatList(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function formatFileSize(sizeBytes: number): string {
  const sizeKilobytes = Math.ceil(sizeBytes / 1024);
  const sizeMegabytes = sizeKilobytes / 1024;
  if (sizeKilobytes < 1000) return `${sizeKilobytes} KB`;
  return sizeMegabytes < 1000
    ? `${sizeMegabytes.toFixed(1)} MB`
    : `${(sizeMegabytes / 1024).toFixed(1)} GB`;
}
