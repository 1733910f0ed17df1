import { Activity, useState } from 'react';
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
import { Screen, SegmentedRow } from '../shared/ui';

const tabs = [
  { value: 'posts', label: 'Posts', Content: PostsScreen },
  { value: 'tasks', label: 'Tasks', Content: TasksScreen },
  { value: 'documents', label: 'Docs', Content: DocumentsScreen },
  { value: 'people', label: 'People', Content: PeopleScreen },
] as const;

/**
 * A visited tab keeps its state and scroll position. `Activity` also stops its effects: a FlashList
 * that measured its hidden rows as 0 points high would mount all of them.
 */
function TabContents({ project, activeTab }: { project: ProjectView; activeTab: ProjectTab }) {
  const [visitedTabs, setVisitedTabs] = useState<ProjectTab[]>([]);
  if (!visitedTabs.includes(activeTab)) setVisitedTabs([...visitedTabs, activeTab]);
  return tabs
    .filter(({ value }) => visitedTabs.includes(value))
    .map(({ value, Content }) => (
      <Activity key={value} mode={value === activeTab ? 'visible' : 'hidden'}>
        <View className="flex-1">
          <Content project={project} />
        </View>
      </Activity>
    ));
}

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { projectId, tab: activeTab = 'posts' } = route.params;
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
