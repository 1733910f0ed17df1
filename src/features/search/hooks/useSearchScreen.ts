import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { parseTerms } from '../domain/matching';
import { indexProject, searchProject } from '../domain/search';

export function useSearchScreen(projectId: string) {
  const [query, setQuery] = useState('');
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
  const groups = useMemo(() => searchProject(projectRows, terms), [projectRows, terms]);

  return {
    query,
    setQuery,
    terms,
    groups,
    /** A collection that the phone has not fully received, so that a match may be missing. */
    incompleteCollection: [posts, tasks, comments, media].find(
      collection => !collection.isComplete,
    ),
    retry: usePullToRefresh().onRefresh,
  };
}
