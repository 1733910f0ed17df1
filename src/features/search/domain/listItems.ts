import type { SearchGroup, SearchKind, SearchMatch } from './search';

const COLLAPSED_MATCH_COUNT = 4;

export type SearchListItem =
  | { type: 'heading'; kind: SearchKind; matchCount: number }
  | { type: 'match'; kind: SearchKind; match: SearchMatch; isFirst: boolean; isLast: boolean }
  | { type: 'more'; kind: SearchKind; matchCount: number };

/** Returns the heading and rows of one kind, with a last row that expands a long group. */
function createGroupItems({ kind, rows }: SearchGroup, isExpanded: boolean): SearchListItem[] {
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_MATCH_COUNT);
  const matchCount = rows.length;
  const matches = visibleRows.map((row, index): SearchListItem => ({
    type: 'match',
    kind,
    match: { kind, row } as SearchMatch,
    isFirst: index === 0,
    isLast: index === matchCount - 1,
  }));
  const moreItems: SearchListItem[] =
    visibleRows.length < matchCount ? [{ type: 'more', kind, matchCount }] : [];
  return [{ type: 'heading', kind, matchCount }, ...matches, ...moreItems];
}

export function createListItems(groups: SearchGroup[], expandedKinds: SearchKind[]) {
  return groups.flatMap(group => createGroupItems(group, expandedKinds.includes(group.kind)));
}
