import { useState } from 'react';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { useDraft } from '../../../shared/sync/useDraft';
import type { ProjectView } from '../../projects';
import { useToday } from '../../tasks';
import { createWeeklyText, getPeriodStart, listWeekPhotos } from '../domain/weeklyDraft';

export interface UpdateValues {
  text: string;
  mediaIds: string[];
}

export type WeeklyDraft = ReturnType<typeof useWeeklyDraft>;

/** Loads the saved draft, and the records that a new one is written from. */
export function useWeeklyDraft(project: ProjectView) {
  const posts = useCollection(project.id, 'posts');
  const tasks = useCollection(project.id, 'tasks');
  const media = useCollection(project.id, 'media');
  const activities = useCollection(project.id, 'activities');
  const stored = useDraft<UpdateValues>(project.id, 'weeklyUpdate');
  const today = useToday(project.timeZone);
  const [openedAt] = useState(() => new Date());
  const periodStart = getPeriodStart(posts.rows, openedAt);
  const collections = [posts, tasks, media, activities];
  const clientIds = project.clients.map(client => client.userId);
  return {
    stored,
    isLoaded: stored.isLoaded && collections.every(collection => collection.isComplete),
    error: collections.find(collection => collection.error)?.error,
    retry: usePullToRefresh().onRefresh,
    photos: listWeekPhotos(media.rows, periodStart),
    createValues: (): UpdateValues => ({
      text: createWeeklyText({
        tasks: tasks.rows,
        activities: activities.rows,
        clientIds,
        periodStart,
        today,
      }),
      mediaIds: [],
    }),
  };
}
