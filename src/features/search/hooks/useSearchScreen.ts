import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { parseTerms } from '../domain/matching';
import { indexProject, searchProject, type SearchKind, type SearchMatch } from '../domain/search';

const COLLAPSED_MATCH_COUNT = 4;

export type SearchListItem =
  | { type: 'heading'; kind: SearchKind; matchCount: number }
  | { type: 'match'; kind: SearchKind; match: SearchMatch; isFirst: boolean; isLast: boolean }
  | { type: 'more'; kind: SearchKind; matchCount: number };

function createListItems(
  kind: SearchKind,
  rows: SearchMatch['row'][],
  isExpanded: boolean,
): SearchListItem[] {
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

export function useSearchScreen(projectId: string) {
  const [query, setQuery] = useState('');
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const deferredQuery = useDeferredValue(query);
  const posts = useCollection(projectId, 'posts');
  const tasks = useCollection(projectId, 'tasks');
  const comments = useCollection(projectId, 'comments');
  const media = useCollection(projectId, 'media');

  const projectRows = useMemo(
    () => ({ posts: posts.rows, tasks: tasks.rows, comments: comments.rows, media: media.rows }),
    [posts.rows, tasks.rows, comments.rows, media.rows],
  );
  useEffect(() => indexProject(projectRows), [projectRows]);

  const terms = useMemo(() => parseTerms(deferredQuery), [deferredQuery]);
  const items = useMemo(
    () =>
      searchProject(projectRows, terms).flatMap(({ kind, rows }) =>
        createListItems(kind, rows, expandedKinds.includes(kind)),
      ),
    [projectRows, terms, expandedKinds],
  );

  return {
    query,
    terms,
    items,
    /** A collection that the phone has not fully received, so that a match may be missing. */
    incompleteCollection: [posts, tasks, comments, media].find(
      collection => !collection.isComplete,
    ),
    retry: usePullToRefresh().onRefresh,
    changeQuery: (text: string) => {
      setQuery(text);
      if (expandedKinds.length > 0) setExpandedKinds([]);
    },
    expandKind: (kind: SearchKind) => setExpandedKinds([...expandedKinds, kind]),
  };
}
