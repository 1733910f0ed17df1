import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { ProjectFeed } from '../features/clients';
import { DocumentsScreen } from '../features/documents';
import { PeopleScreen } from '../features/members';
import { SyncBanner } from '../features/outbox';
import { BatchCameraButton } from '../features/photoBatch';
import { ArchivedNotice, ProjectGate, ProjectHeader } from '../features/projects';
import { TasksScreen } from '../features/tasks';
import type { ProjectTab } from '../shared/navigation/projectRoutes';
import type { ScreenProps } from '../shared/navigation/routes';
import { useSync } from '../shared/session/hooks';
import { Screen, SegmentedRow } from '../shared/ui';
import { TabPanel } from '../shared/ui/TabPanel';

const tabs = [
  { value: 'posts', label: 'Posts' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'documents', label: 'Docs' },
  { value: 'people', label: 'People' },
] as const;

const tabScreens = {
  posts: memo(ProjectFeed),
  tasks: memo(TasksScreen),
  documents: memo(DocumentsScreen),
  people: memo(PeopleScreen),
};

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { projectId, tab: activeTab = 'posts' } = route.params;
  const { cache } = useSync();
  useEffect(() => void cache.preloadProject(projectId), [cache, projectId]);
  return (
    <ProjectGate key={projectId} projectId={projectId}>
      {project => (
        <Screen>
          <ProjectHeader project={project} CameraButton={BatchCameraButton} />
          <View className="px-4 pt-1">
            <SegmentedRow<ProjectTab>
              segments={tabs}
              value={activeTab}
              onChange={tab => navigation.setParams({ tab })}
            />
          </View>
          <SyncBanner />
          {project.archived && <ArchivedNotice className="mx-4 mt-2" />}
          <View className="flex-1">
            {tabs.map(({ value }) => {
              const TabScreen = tabScreens[value];
              return (
                <TabPanel key={value} isActive={value === activeTab}>
                  <TabScreen project={project} />
                </TabPanel>
              );
            })}
          </View>
        </Screen>
      )}
    </ProjectGate>
  );
}
