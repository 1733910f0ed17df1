import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { DocumentsScreen } from '../features/documents';
import { PeopleScreen } from '../features/members';
import { SyncBanner } from '../features/outbox';
import { PostsScreen } from '../features/posts';
import { ArchivedNotice, ProjectGate, ProjectHeader, ReadMarkRecorder } from '../features/projects';
import { TasksScreen } from '../features/tasks';
import type { ProjectTab } from '../shared/navigation/projectRoutes';
import type { ScreenProps } from '../shared/navigation/routes';
import { useRootNavigation } from '../shared/navigation/useRootNavigation';
import { useSync } from '../shared/session/hooks';
import { Screen, SegmentedRow, ViewSwitcher } from '../shared/ui';

const tabs = [
  { value: 'posts', label: 'Posts' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'documents', label: 'Docs' },
  { value: 'people', label: 'People' },
] as const;

const tabValues = tabs.map(({ value }) => value);

const tabScreens = {
  posts: memo(PostsScreen),
  tasks: memo(TasksScreen),
  documents: memo(DocumentsScreen),
  people: memo(PeopleScreen),
};

interface ProjectTabsProps {
  projectId: string;
  activeTab?: ProjectTab;
}

const ProjectTabs = memo(function ProjectTabs({
  projectId,
  activeTab = 'posts',
}: ProjectTabsProps) {
  const navigation = useRootNavigation();
  const { cache } = useSync();
  useEffect(() => void cache.preloadProject(projectId), [cache, projectId]);
  return (
    <ProjectGate projectId={projectId}>
      {project => (
        <Screen>
          <ProjectHeader project={project} />
          <View className="px-4 pt-1">
            <SegmentedRow<ProjectTab>
              segments={tabs}
              value={activeTab}
              onChange={tab => navigation.navigate('Project', { projectId, tab }, { pop: true })}
            />
          </View>
          <SyncBanner />
          {project.archived && <ArchivedNotice className="mx-4 mt-2" />}
          <ViewSwitcher
            activeKey={activeTab}
            prerenderedKeys={tabValues}
            renderView={tab => {
              const TabScreen = tabScreens[tab];
              return <TabScreen project={project} />;
            }}
          />
          <ReadMarkRecorder projectId={projectId} />
        </Screen>
      )}
    </ProjectGate>
  );
});

export function ProjectScreen({ route }: ScreenProps<'Project'>) {
  const { projectId, tab, prerenderedIds } = route.params;
  return (
    <ViewSwitcher
      activeKey={prerenderedIds ? undefined : projectId}
      prerenderedKeys={prerenderedIds ?? []}
      renderView={id => (
        <ProjectTabs projectId={id} activeTab={id === projectId ? tab : undefined} />
      )}
    />
  );
}
