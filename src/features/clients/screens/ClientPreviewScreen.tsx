import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { MediaRow, TaskRow } from '../../../shared/sync/collections';
import {
  CardSegment,
  Chip,
  ChipGroup,
  Header,
  IconTile,
  List,
  ListRow,
  LoadingState,
  Screen,
  SegmentedRow,
  Text,
  useListPadding,
} from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { PostCard } from '../../posts';
import { ManagerGate, type ProjectView } from '../../projects';
import { formatDueSentence, statusLabels, useToday } from '../../tasks';
import { OverviewCard } from '../components/OverviewCard';
import { useClientPreview, type PreviewItem } from '../hooks/useClientPreview';

const tabs = [
  { value: 'posts', label: 'Posts' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'media', label: 'Docs' },
] as const;

function PreviewTask({ task, timeZone }: { task: TaskRow; timeZone: string }) {
  const navigation = useAppNavigation();
  const today = useToday(timeZone);
  const isDone = task.status === 'done';
  const subtitle =
    (!isDone && formatDueSentence(task, today, timeZone)) || statusLabels[task.status];
  return (
    <ListRow
      icon={isDone ? CircleCheck : Circle}
      title={task.title}
      subtitle={subtitle}
      onPress={() =>
        navigation.navigate('TaskDetail', { projectId: task.projectId, taskId: task.id })
      }
    />
  );
}

function PreviewFile({ file }: { file: MediaRow }) {
  const navigation = useAppNavigation();
  const className = 'h-11 w-11 rounded-input';
  const thumbnail = file.hasThumbnail ? (
    <MediaImage media={file} variant="grid" className={className} />
  ) : (
    <IconTile icon={FileText} tone="info" className={className} />
  );
  return (
    <ListRow
      leading={thumbnail}
      title={file.fileName}
      onPress={() =>
        navigation.navigate('DocumentViewer', { projectId: file.projectId, mediaId: file.id })
      }
    />
  );
}

function ClientPreview({ project }: { project: ProjectView }) {
  const screen = useClientPreview(project);
  const { clientView, tab, clientId, items, refreshProps } = screen;
  const padding = useListPadding();
  const clientName = clientId ? project.getPerson(clientId).name : 'a client';

  function renderItem({ item, index }: { item: PreviewItem; index: number }) {
    if (item.tab === 'posts')
      return <PostCard project={clientView} post={item.row} commentCount={item.row.commentCount} />;
    return (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {item.tab === 'tasks' ? (
          <PreviewTask task={item.row} timeZone={project.timeZone} />
        ) : (
          <PreviewFile file={item.row} />
        )}
      </CardSegment>
    );
  }

  return (
    <Screen>
      <Header title="Client preview" />
      <View className="gap-2 px-4 pb-3">
        <Notice
          icon={Eye}
          tone="info"
          message={`This is what ${clientName} can see. An item opens in your own view.`}
        />
        {project.clients.length > 1 && (
          <ChipGroup label="Client">
            {project.clients.map(({ userId, name }) => (
              <Chip
                key={userId}
                role="radio"
                label={name}
                isSelected={userId === clientId}
                onPress={() => screen.setClientId(userId)}
              />
            ))}
          </ChipGroup>
        )}
        <SegmentedRow segments={tabs} value={tab} onChange={screen.setTab} />
      </View>
      {screen.isLoading ? (
        <LoadingState shape="cards" error={screen.error} onRetry={refreshProps.onRefresh} />
      ) : (
        <List
          {...refreshProps}
          key={tab}
          shape={tab === 'posts' ? 'cards' : 'rows'}
          data={items}
          keyExtractor={item => item.row.id}
          contentContainerStyle={padding}
          ListHeaderComponent={
            tab === 'posts' ? <OverviewCard project={clientView} clientId={clientId} /> : null
          }
          ListEmptyComponent={
            <Text color="mutedText" className="py-8 text-center">
              Nothing here is shared with clients yet.
            </Text>
          }
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}

export function ClientPreviewScreen({ route }: ScreenProps<'ClientPreview'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <ClientPreview project={project} />}
    </ManagerGate>
  );
}
