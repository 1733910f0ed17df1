import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ActionSheet, BackButton, IconButton, Text } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';
import { useIsManager } from '../hooks/useIsManager';
import { useLeaveProject } from '../hooks/useLeaveProject';

/** The entries of Settings that every role may use. */
function MoreMenu({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const leaveProject = useLeaveProject(project);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Project options" onPress={() => setIsVisible(true)} />
      <ActionSheet
        title={project.name}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[
          {
            label: 'Recently deleted',
            icon: Trash2,
            onPress: () => navigation.navigate('RecentlyDeleted', { projectId: project.id }),
          },
          { label: 'Leave project', icon: LogOut, isDestructive: true, onPress: leaveProject },
        ]}
      />
    </>
  );
}

interface ProjectHeaderProps {
  project: ProjectView;
  CameraButton: ComponentType<{ projectId: string }>;
}

export const ProjectHeader = memo(function ProjectHeader({
  project,
  CameraButton,
}: ProjectHeaderProps) {
  const navigation = useAppNavigation();
  const isManager = useIsManager(project);
  const { id: projectId, name, siteLabel } = project;
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <BackButton />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {siteLabel ? (
          <Text variant="secondary" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {siteLabel}
          </Text>
        ) : null}
      </View>
      {!project.archived && <CameraButton projectId={projectId} />}
      <IconButton
        icon={Search}
        label="Search"
        onPress={() => navigation.navigate('Search', { projectId })}
      />
      {isManager ? (
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('ProjectSettings', { projectId })}
        />
      ) : (
        <MoreMenu project={project} />
      )}
    </View>
  );
});
