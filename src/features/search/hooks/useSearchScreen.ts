import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { useHeldValue } from '../../../shared/ui/useHeldValue';
import { parseTerms } from '../domain/matching';
import { searchProject, type SearchKind } from '../domain/search';

export type SearchView = 'hint' | 'loading' | 'noMatches' | 'collapsed' | 'expanded';

export function useSearchScreen(projectId: string) {
  const [query, setQuery] = useState('');
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const posts = useCollection(projectId, 'posts');
  const tasks = useCollection(projectId, 'tasks');
  const comments = useCollection(projectId, 'comments');
  const media = useCollection(projectId, 'media');

  // Every row matches the empty query. That search folds the texts and gives the prerendered list
  // its rows, so the first key costs no more than later ones. It runs after the screen's first frame.
  const isFirstFrame = useDeferredValue(false, true);
  const results = useMemo(() => {
    const rows = {
      posts: posts.rows,
      tasks: tasks.rows,
      comments: comments.rows,
      media: media.rows,
    };
    const terms = parseTerms(query);
    return { terms, groups: isFirstFrame && terms.length === 0 ? [] : searchProject(rows, terms) };
  }, [posts.rows, tasks.rows, comments.rows, media.rows, query, isFirstFrame]);
  const hasMatches = results.groups.length > 0;
  /** A collection that the phone has not fully received, so that a match may be missing. */
  const incompleteCollection = [posts, tasks, comments, media].find(
    ({ isComplete }) => !isComplete,
  );

  function getView(): SearchView {
    if (results.terms.length === 0) return 'hint';
    if (!hasMatches) return incompleteCollection ? 'loading' : 'noMatches';
    return results.groups.some(({ kind }) => expandedKinds.includes(kind))
      ? 'expanded'
      : 'collapsed';
  }

  return {
    view: getView(),
    query,
    changeQuery: useCallback((nextQuery: string) => {
      setQuery(nextQuery);
      setExpandedKinds([]);
    }, []),
    // The hidden list keeps its rows through a query without matches.
    results: useHeldValue(results, !hasMatches),
    expandedKinds,
    expandKind: useCallback((kind: SearchKind) => setExpandedKinds(kinds => [...kinds, kind]), []),
    error: incompleteCollection?.error,
    retry: usePullToRefresh().onRefresh,
  };
}
