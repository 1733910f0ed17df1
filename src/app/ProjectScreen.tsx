import { useState } from 'react';
import { View } from 'react-native';
import { DocumentsScreen } from '../features/documents';
import { PostsScreen } from '../features/posts';
import { ProjectGate } from '../features/projects';
import { TasksScreen } from '../features/tasks';
import type { ProjectTab } from '../shared/navigation/projectRoutes';
import type { ScreenProps } from '../shared/navigation/routes';
import { BackButton, Screen, SegmentedRow, Text } from '../shared/ui';

const tabs = [
  { value: 'posts', label: 'Posts', Content: PostsScreen },
  { value: 'tasks', label: 'Tasks', Content: TasksScreen },
  { value: 'documents', label: 'Docs', Content: DocumentsScreen },
] as const;

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { projectId, tab: activeTab = 'posts' } = route.params;
  // A visited tab stays mounted, which keeps its scroll position.
  const [visitedTabs, setVisitedTabs] = useState<ProjectTab[]>([]);
  if (!visitedTabs.includes(activeTab)) setVisitedTabs([...visitedTabs, activeTab]);
  return (
    <ProjectGate projectId={projectId}>
      {project => (
        <Screen>
          <View className="min-h-14 flex-row items-center px-1">
            <BackButton />
            <View className="flex-1">
              <Text role="heading" variant="heading" numberOfLines={1}>
                {project.name}
              </Text>
              {project.siteLabel ? (
                <Text variant="secondary" color="mutedText" numberOfLines={1}>
                  {project.siteLabel}
                </Text>
              ) : null}
            </View>
          </View>
          <View className="px-4 pt-1">
            <SegmentedRow<ProjectTab>
              segments={tabs}
              value={activeTab}
              onChange={tab => navigation.setParams({ tab })}
            />
          </View>
          {tabs
            .filter(({ value }) => visitedTabs.includes(value))
            .map(({ value, Content }) => (
              <View
                key={value}
                className="flex-1"
                style={{ display: value === activeTab ? 'flex' : 'none' }}
              >
                <Content project={project} />
              </View>
            ))}
        </Screen>
      )}
    </ProjectGate>
  );
}
