import { useMemo, useState } from 'react';
import type { MediaRow, PostRow, TaskRow } from '../../../shared/sync/collections';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { selectClientRows } from '../domain/overview';

export type PreviewItem =
  { tab: 'posts'; row: PostRow } | { tab: 'tasks'; row: TaskRow } | { tab: 'media'; row: MediaRow };

/** The project's rows as a client receives them. */
export function useClientPreview(project: ProjectView) {
  const [tab, setTab] = useState<PreviewItem['tab']>('posts');
  const [clientId, setClientId] = useState(project.clients[0]?.userId);
  const posts = useCollection(project.id, 'posts');
  const tasks = useCollection(project.id, 'tasks');
  const media = useCollection(project.id, 'media');
  const items = useMemo((): PreviewItem[] => {
    if (tab === 'tasks') return selectClientRows(tasks.rows).map(row => ({ tab, row }));
    if (tab === 'media') return selectClientRows(media.rows).map(row => ({ tab, row }));
    const hiddenIds = new Set(
      media.rows.filter(file => file.visibility === 'team').map(file => file.id),
    );
    return selectClientRows(posts.rows).map(post => ({
      tab,
      row: { ...post, mediaIds: post.mediaIds.filter(id => !hiddenIds.has(id)) },
    }));
  }, [tab, posts.rows, tasks.rows, media.rows]);
  const { isLoading, error } = { posts, tasks, media }[tab];
  return {
    clientView: useMemo(
      (): ProjectView => ({ ...project, role: 'client', can: () => false }),
      [project],
    ),
    tab,
    setTab,
    clientId,
    setClientId,
    items,
    isLoading,
    error,
    refreshProps: usePullToRefresh(),
  };
}
