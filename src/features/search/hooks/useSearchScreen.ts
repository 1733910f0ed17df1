import { useMemo, useState } from 'react';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { createListItems } from '../domain/listItems';
import { parseTerms } from '../domain/matching';
import { searchProject, type SearchKind } from '../domain/search';

export function useSearchScreen(projectId: string) {
  const [query, setQuery] = useState('');
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const posts = useCollection(projectId, 'posts');
  const tasks = useCollection(projectId, 'tasks');
  const comments = useCollection(projectId, 'comments');
  const media = useCollection(projectId, 'media');

  const terms = useMemo(() => parseTerms(query), [query]);
  const items = useMemo(() => {
    if (terms.length === 0) return [];
    const rows = {
      posts: posts.rows,
      tasks: tasks.rows,
      comments: comments.rows,
      media: media.rows,
    };
    return createListItems(searchProject(rows, terms), expandedKinds);
  }, [posts.rows, tasks.rows, comments.rows, media.rows, terms, expandedKinds]);
  const incompleteCollection = [posts, tasks, comments, media].find(
    ({ isComplete }) => !isComplete,
  );

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    setExpandedKinds([]);
  }

  return {
    query,
    changeQuery,
    terms,
    items,
    firstExpandedKind: expandedKinds.find(kind => items.some(item => item.kind === kind)),
    expandKind: (kind: SearchKind) => setExpandedKinds(kinds => [...kinds, kind]),
    /** False while the phone lacks some rows, so that a match may be missing. */
    isComplete: !incompleteCollection,
    error: incompleteCollection?.error,
    retry: usePullToRefresh().onRefresh,
  };
}
