import type { SearchKind, SearchMatch } from './search';

/** Pages are last, because they arrive from the server after the rest is on screen. */
const KINDS: SearchKind[] = [
  'sheets',
  'photos',
  'tasks',
  'options',
  'posts',
  'comments',
  'files',
  'pages',
];
const COLLAPSED_ROW_COUNT = 4;
const COLLAPSED_PHOTO_ROW_COUNT = 2;
export const PHOTOS_PER_ROW = 3;

export type PhotoMatch = Extract<SearchMatch, { kind: 'files' | 'photos' }>;

export type SearchListItem = { key: string; kind: SearchKind } & (
  | { type: 'heading'; matchCount: number }
  | { type: 'more'; matchCount: number }
  | { type: 'match'; match: SearchMatch; isFirst: boolean; isLast: boolean }
  | { type: 'photos'; matches: PhotoMatch[]; allMatches: PhotoMatch[] }
);

function createPhotoRows(matches: PhotoMatch[], isExpanded: boolean): SearchListItem[] {
  // The timestamps are ISO 8601, so they sort as text.
  const allMatches = [...matches].sort((first, second) =>
    first.row.takenAt < second.row.takenAt ? 1 : -1,
  );
  const rowCount = Math.ceil(matches.length / PHOTOS_PER_ROW);
  const length = isExpanded ? rowCount : Math.min(rowCount, COLLAPSED_PHOTO_ROW_COUNT);
  return Array.from({ length }, (_, index) => ({
    type: 'photos',
    kind: 'photos',
    key: `photos/${index}`,
    matches: allMatches.slice(index * PHOTOS_PER_ROW, (index + 1) * PHOTOS_PER_ROW),
    allMatches,
  }));
}

function createMatchRows(matches: SearchMatch[], isExpanded: boolean): SearchListItem[] {
  return (isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT)).map((match, index) => ({
    type: 'match',
    kind: match.kind,
    key: `${match.kind}/${index}`,
    match,
    isFirst: index === 0,
    isLast: index === matches.length - 1,
  }));
}

/** Returns the heading and rows of each kind, with a last row that expands a long group. */
export function createListItems(allMatches: SearchMatch[], expandedKinds: SearchKind[]) {
  return KINDS.flatMap((kind): SearchListItem[] => {
    const matches = allMatches.filter(match => match.kind === kind);
    const matchCount = matches.length;
    if (matchCount === 0) return [];
    const isExpanded = expandedKinds.includes(kind);
    const isPhotos = kind === 'photos';
    const rows = isPhotos
      ? createPhotoRows(matches as PhotoMatch[], isExpanded)
      : createMatchRows(matches, isExpanded);
    const hasMore = rows.length * (isPhotos ? PHOTOS_PER_ROW : 1) < matchCount;
    return [
      { type: 'heading', kind, key: `${kind}/heading`, matchCount },
      ...rows,
      ...(hasMore ? [{ type: 'more' as const, kind, key: `${kind}/more`, matchCount }] : []),
    ];
  });
}
