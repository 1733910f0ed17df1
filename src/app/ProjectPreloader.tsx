import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useProjectList } from '../features/projects';
import type { RootRoutes } from '../shared/navigation/routes';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { runWhenIdle } from '../shared/ui/runWhenIdle';

const RECENT_PROJECT_COUNT = 3;

/** Returns the ids of the projects that were opened last, the latest first. */
function useRecentProjectIds(): string[] {
  const openProjectId = useNavigationState(({ routes }) => {
    const route = routes.filter(({ name }) => name === 'Project').at(-1);
    return (route?.params as RootRoutes['Project'] | undefined)?.projectId;
  });
  const [recentIds, setRecentIds] = useState<string[]>([]);
  if (openProjectId && recentIds[0] !== openProjectId)
    setRecentIds([...new Set([openProjectId, ...recentIds])].slice(0, RECENT_PROJECT_COUNT));
  return recentIds;
}

/** While no screen covers the tabs, preloads the project screen with the recent projects. */
export function ProjectPreloader() {
  const navigation = useAppNavigation();
  const isAtRoot = useNavigationState(({ routes }) => routes.length === 1);
  const recentIds = useRecentProjectIds();
  const projects = useProjectList().value;
  useEffect(() => {
    if (!isAtRoot || recentIds.length === 0) return;
    const prerenderedIds = recentIds.filter(id => projects?.some(project => project.id === id));
    return runWhenIdle(() =>
      navigation.preload('Project', { projectId: recentIds[0]!, prerenderedIds }),
    );
  }, [isAtRoot, navigation, projects, recentIds]);
  return null;
}
