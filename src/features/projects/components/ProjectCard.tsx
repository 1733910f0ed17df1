import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type { ProjectSummary } from '../../../shared/api/types';
import { MediaImage } from '../../../shared/files/MediaImage';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { Avatar, Card, Icon, IconTile, Illustration, Pill, Text } from '../../../shared/ui';
import { assignAvatarColors } from '../../../shared/ui/avatarColors';
import { useUnreadCount } from '../hooks/useReadMarks';
import { TaskCounts } from './TaskCounts';

interface ProjectCardProps {
  project: ProjectSummary;
  isCompact: boolean;
}

function MemberAvatars({ project }: { project: ProjectSummary }) {
  const hiddenCount = project.memberCount - project.firstMembers.length;
  return (
    <View className="flex-row items-center">
      {assignAvatarColors(project.firstMembers).map(person => (
        <View key={person.userId} className="-ml-1.5 rounded-full border-2 border-card">
          <Avatar person={person} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="mutedText" className="ml-1">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

function ProjectTitle({ project, isCompact }: ProjectCardProps) {
  const unreadCount = useUnreadCount(project);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant={isCompact ? 'body' : 'heading'} weight="semibold" numberOfLines={2}>
          {project.name}
        </Text>
        {project.siteLabel ? (
          <View className="flex-row items-center gap-1">
            <Icon icon={MapPin} color="mutedText" size={13} />
            <Text variant="secondary" color="mutedText" numberOfLines={1} className="shrink">
              {project.siteLabel}
            </Text>
          </View>
        ) : null}
      </View>
      {unreadCount > 0 && (
        <Pill label={`${unreadCount > 99 ? '99+' : unreadCount} new`} tone="primary" />
      )}
    </View>
  );
}

function CompactLayout({ project }: { project: ProjectSummary }) {
  const { id, cover } = project;
  const coverClassName = 'h-16 w-16 rounded-input';
  return (
    <Card className="flex-row items-center gap-3 p-2.5">
      {cover ? (
        <MediaImage media={{ ...cover, projectId: id }} variant="grid" className={coverClassName} />
      ) : (
        <IconTile icon={House} tone="info" className={coverClassName} />
      )}
      <View className="flex-1 gap-1.5">
        <ProjectTitle project={project} isCompact />
        <View className="flex-row">
          <TaskCounts project={project} />
        </View>
      </View>
    </Card>
  );
}

function FullLayout({ project }: { project: ProjectSummary }) {
  const { id, cover } = project;
  return (
    <Card>
      {cover ? (
        <MediaImage media={{ ...cover, projectId: id }} variant="feed" className="h-32" />
      ) : (
        <View className="h-32 items-center justify-center overflow-hidden bg-info-tint">
          <Illustration name="house" />
        </View>
      )}
      <View className="gap-2.5 p-4 pt-3">
        <ProjectTitle project={project} isCompact={false} />
        <View className="flex-row items-center gap-3">
          <TaskCounts project={project} />
          <MemberAvatars project={project} />
        </View>
      </View>
    </Card>
  );
}

export const ProjectCard = memo(function ProjectCard({ project, isCompact }: ProjectCardProps) {
  const navigation = useAppNavigation();
  const { id } = project;
  const { cache } = useSync();
  useEffect(() => cache.preloadProjectHeader(id), [cache, id]);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Project', { projectId: id })}
      className={`active:opacity-80 ${isCompact ? 'mb-2' : 'mb-3'}`}
    >
      {isCompact ? <CompactLayout project={project} /> : <FullLayout project={project} />}
    </Pressable>
  );
});
