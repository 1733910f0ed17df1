import { useEffect, useMemo } from 'react';
import { useSync } from '../../../shared/session/hooks';
import { useCollections } from '../../../shared/sync/useCollections';
import { useProjectViews } from '../../projects';
import type { SearchedProject } from '../domain/search';

/** Reads several projects from the cache, and downloads those that the phone lacks. */
export function useSearchedProjects(projectIds: string[]) {
  const { puller } = useSync();
  const views = useProjectViews(projectIds);
  const posts = useCollections(projectIds, 'posts');
  const tasks = useCollections(projectIds, 'tasks');
  const comments = useCollections(projectIds, 'comments');
  const media = useCollections(projectIds, 'media');

  const projects = useMemo(
    () =>
      views.flatMap(({ project }, index): SearchedProject | [] =>
        project
          ? {
              project,
              posts: posts[index]?.rows ?? [],
              tasks: tasks[index]?.rows ?? [],
              comments: comments[index]?.rows ?? [],
              media: media[index]?.rows ?? [],
            }
          : [],
      ),
    [views, posts, tasks, comments, media],
  );
  const parts = [views, posts, tasks, comments, media];
  const missingIds = projectIds.filter((_id, index) =>
    parts.some(part => !part[index]?.isComplete),
  );

  // One at a time, so that a long list of projects does not fill a weak connection.
  const [nextId] = missingIds;
  useEffect(() => {
    if (nextId) puller.openProject(nextId);
  }, [puller, nextId]);

  return {
    projects,
    /** The projects of which the phone lacks some rows, so that a match may be missing. */
    missingIds,
    error: parts.flat().find(part => part.error)?.error,
  };
}
