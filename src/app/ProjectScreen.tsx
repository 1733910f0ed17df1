import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DocumentsScreen } from '../features/documents';
import { PeopleScreen } from '../features/members';
import { SyncBanner } from '../features/outbox';
import { PostsScreen } from '../features/posts';
import {
  ArchivedNotice,
  ProjectGate,
  ProjectHeader,
  ReadMarkRecorder,
  type ProjectView,
} from '../features/projects';
import { TasksScreen } from '../features/tasks';
import type { ProjectTab } from '../shared/navigation/projectRoutes';
import type { ScreenProps } from '../shared/navigation/routes';
import { useSync } from '../shared/session/hooks';
import { Screen, SegmentedRow } from '../shared/ui';

const tabs = [
  { value: 'posts', label: 'Posts', Content: memo(PostsScreen) },
  { value: 'tasks', label: 'Tasks', Content: memo(TasksScreen) },
  { value: 'documents', label: 'Docs', Content: memo(DocumentsScreen) },
  { value: 'people', label: 'People', Content: memo(PeopleScreen) },
] as const;

/**
 * A visited tab keeps its state, scroll position and layout: a FlashList that measured its rows as
 * 0 points high would mount all of them. `Activity` cannot hide a tab, because NativeWind does not
 * renew its subscriptions when the tab's effects restart.
 */
function TabContents({ project, activeTab }: { project: ProjectView; activeTab: ProjectTab }) {
  const [visitedTabs, setVisitedTabs] = useState<ProjectTab[]>([]);
  if (!visitedTabs.includes(activeTab)) setVisitedTabs([...visitedTabs, activeTab]);
  return (
    <View className="flex-1">
      {tabs
        .filter(({ value }) => visitedTabs.includes(value))
        .map(({ value, Content }) => {
          const isActive = value === activeTab;
          return (
            <View
              key={value}
              aria-hidden={!isActive}
              className={`absolute inset-0 ${isActive ? '' : 'invisible'}`}
              style={{ pointerEvents: isActive ? 'auto' : 'none' }}
            >
              <Content project={project} />
            </View>
          );
        })}
    </View>
  );
}

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { projectId, tab: activeTab = 'posts' } = route.params;
  const { cache } = useSync();
  useEffect(() => void cache.preloadProject(projectId), [cache, projectId]);
  return (
    <ProjectGate key={projectId} projectId={projectId}>
      {project => (
        <Screen>
          <ProjectHeader project={project} />
          <View className="px-4 pt-1">
            <SegmentedRow<ProjectTab>
              segments={tabs}
              value={activeTab}
              onChange={tab => navigation.setParams({ tab })}
            />
          </View>
          <SyncBanner />
          {project.archived && <ArchivedNotice className="mx-4 mt-2" />}
          <TabContents project={project} activeTab={activeTab} />
          <ReadMarkRecorder projectId={projectId} />
        </Screen>
      )}
    </ProjectGate>
  );
}
