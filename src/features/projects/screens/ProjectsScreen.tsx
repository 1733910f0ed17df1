import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SectionLabel,
  TabHeader,
} from '../../../shared/ui';
import { FindField } from '../../../shared/ui/FindField';
import { ProjectCard } from '../components/ProjectCard';
import { useProjectsScreen } from '../hooks/useProjectsScreen';

export function ProjectsScreen({ banner }: { banner: ReactNode }) {
  const screen = useProjectsScreen();
  const { projects, error, firstArchivedId, refreshProps, openNewProject, openInviteEntry } =
    screen;
  const hasProjects = Boolean(screen.projectCount);
  const inviteButton = <Button label="I have an invite" variant="link" onPress={openInviteEntry} />;
  return (
    <Screen>
      <TabHeader
        title="Projects"
        trailing={
          hasProjects && (
            <View className="flex-row items-center gap-1">
              <IconButton icon={Search} label="Search all projects" onPress={screen.openSearch} />
              <IconButton
                icon={Plus}
                label="New project"
                color="onPrimary"
                className="bg-primary"
                onPress={openNewProject}
              />
            </View>
          )
        }
      />
      {banner}
      {!projects && <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />}
      {screen.projectCount === 0 && (
        <EmptyState
          illustration="house"
          title="Every job gets its own space"
          message="Keep photos, decisions, tasks and plans together, and share them with your crew and clients."
          refreshProps={refreshProps}
        >
          <Button label="Create your first project" onPress={openNewProject} />
          {inviteButton}
        </EmptyState>
      )}
      {screen.isCompact && (
        <FindField
          label="Find a project"
          value={screen.query}
          onChange={screen.setQuery}
          className="mx-4 mb-3 mt-1"
        />
      )}
      {hasProjects && projects?.length === 0 && (
        <EmptyState
          illustration="search"
          title="No projects match"
          message="Try part of a project's name or address."
        >
          <Button
            label="Show all projects"
            variant="secondary"
            onPress={() => screen.setQuery('')}
          />
        </EmptyState>
      )}
      {projects && projects.length > 0 && (
        <FlashList
          keyboardShouldPersistTaps="handled"
          {...refreshProps}
          data={projects}
          keyExtractor={project => project.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
          ListFooterComponent={inviteButton}
          renderItem={({ item }) => (
            <>
              {item.id === firstArchivedId && <SectionLabel label="Archived" />}
              <ProjectCard project={item} isCompact={screen.isCompact} />
            </>
          )}
        />
      )}
    </Screen>
  );
}
