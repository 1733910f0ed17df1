import { FlashList } from '@shopify/flash-list';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { formatDateTime } from '../../../shared/format/dates';
import { formatCount, formatFileSize } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { MediaRow } from '../../../shared/sync/collections';
import {
  Button,
  CardSegment,
  Footer,
  Header,
  IconButton,
  ListRow,
  Pill,
  Screen,
  Text,
  useListPadding,
} from '../../../shared/ui';
import { AbsentItemState, ProjectGate, type ProjectView } from '../../projects';
import { FileStatusText } from '../components/FileStatusText';
import { FileThumbnail } from '../components/FileThumbnail';
import { NewVersionSheet } from '../components/NewVersionSheet';
import { ServerListState } from '../components/ServerListState';
import { useVersionHistory } from '../hooks/useVersionHistory';

function FileHeading({ file }: { file: MediaRow }) {
  return (
    <View className="flex-row items-center gap-3 pb-4 pt-2">
      <FileThumbnail file={file} />
      <View className="flex-1">
        <Text variant="heading">{file.fileName}</Text>
        <Text variant="secondary" color="mutedText">
          {formatCount(file.versionNumber, 'version')}
        </Text>
      </View>
    </View>
  );
}

function VersionHistory({ project, mediaId }: { project: ProjectView; mediaId: string }) {
  const history = useVersionHistory(project, mediaId);
  const { file, versions, status, refreshProps, addVersion } = history;
  const padding = useListPadding();
  if (history.isDeleted) return <AbsentItemState projectId={project.id} />;
  if (!file || !versions) {
    return (
      <ServerListState
        error={history.error}
        offlineMessage="Earlier versions are kept on the server."
        onRetry={refreshProps.onRefresh}
      />
    );
  }
  return (
    <>
      <FlashList
        {...refreshProps}
        data={versions}
        keyExtractor={version => String(version.versionNumber)}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<FileHeading file={file} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === versions.length - 1}>
            <ListRow
              title={`Version ${item.versionNumber}`}
              subtitle={`${project.getPerson(item.uploaderId).name} · ${formatFileSize(item.sizeBytes)}\n${formatDateTime(item.createdAt)}${item.versionNote ? `\n“${item.versionNote}”` : ''}`}
              trailing={index === 0 ? <Pill label="Current" tone="success" /> : undefined}
              onPress={() => history.openVersion(item)}
            />
          </CardSegment>
        )}
      />
      {addVersion && (
        <Footer>
          {status && (
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <FileStatusText status={status} />
              </View>
              {status.isFailed && (
                <IconButton
                  icon={RotateCw}
                  label="Retry"
                  color="link"
                  onPress={() => history.retryOperation(status.operationId)}
                />
              )}
            </View>
          )}
          <Button label="Upload new version" icon={FileUp} onPress={addVersion} />
        </Footer>
      )}
      <NewVersionSheet newVersion={history.newVersion} />
    </>
  );
}

export function VersionHistoryScreen({ route: { params } }: ScreenProps<'VersionHistory'>) {
  return (
    <ProjectGate projectId={params.projectId}>
      {project => (
        <Screen>
          <Header title="Version history" />
          <VersionHistory project={project} mediaId={params.mediaId} />
        </Screen>
      )}
    </ProjectGate>
  );
}
