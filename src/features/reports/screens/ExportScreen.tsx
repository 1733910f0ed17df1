import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Table from 'lucide-react-native/icons/table';
import { View } from 'react-native';
import { formatCount, formatFileSize } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  CardGroup,
  FieldError,
  Header,
  IconTile,
  Illustration,
  ListRow,
  ProgressBar,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { UnsentWorkNotice } from '../components/UnsentWorkNotice';
import { useExportScreen } from '../hooks/useExportScreen';
import type { SharedDownload } from '../hooks/useSharedDownload';

const variants = {
  team: {
    title: 'Export project',
    heading: 'Your records are yours',
    message: 'One ZIP that opens on any computer. It includes team-only items, and marks them.',
    action: 'Export as ZIP',
    records: [
      {
        icon: Newspaper,
        tone: 'selection',
        title: 'Project record',
        subtitle: 'Posts, comments and decisions, as a web page',
      },
      { icon: Table, tone: 'success', title: 'Tasks', subtitle: 'A spreadsheet of every task' },
    ],
  },
  client: {
    title: 'Client packet',
    heading: 'Hand over the job',
    message: 'One ZIP for your client to keep. It holds only what they can already see.',
    action: 'Share the packet',
    records: [
      {
        icon: FileCheck,
        tone: 'success',
        title: 'Close-out record',
        subtitle: 'Decisions, change orders and the punch list, as a PDF',
      },
    ],
  },
} as const;

function ExportProgress({ download }: { download: SharedDownload }) {
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text weight="medium" className="shrink">
          Exporting · {Math.round(download.progress * 100)}%
        </Text>
        <Button label="Cancel" variant="link" size="compact" onPress={download.cancel} />
      </View>
      <ProgressBar label="Export progress" fraction={download.progress} />
    </View>
  );
}

function ProjectExport({
  project,
  audience,
}: {
  project: ProjectView;
  audience: keyof typeof variants;
}) {
  const { title, heading, message, action, records } = variants[audience];
  const { download, unsentWorkMessage, fileCount, totalBytes, startExport } = useExportScreen(
    project,
    audience,
  );
  return (
    <ScrollScreen
      header={<Header title={title} />}
      footer={
        <>
          <FieldError message={download.errorMessage} />
          {download.isRunning ? (
            <ExportProgress download={download} />
          ) : (
            <Button
              label={unsentWorkMessage ? 'Export without unsent changes' : action}
              icon={Download}
              onPress={startExport}
            />
          )}
        </>
      }
    >
      <UnsentWorkNotice message={unsentWorkMessage} />
      <View className="items-center gap-2">
        <Illustration name="documents" />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {heading}
        </Text>
        <Text color="mutedText" className="text-center">
          {message}
        </Text>
      </View>
      <SectionLabel label="What's inside" />
      <CardGroup>
        <ListRow
          leading={<IconTile icon={FolderOpen} tone="info" />}
          title="Photos and documents"
          subtitle={`${formatCount(fileCount, 'file')} by room · ${formatFileSize(totalBytes)}`}
        />
        {records.map(({ icon, tone, ...texts }) => (
          <ListRow key={texts.title} leading={<IconTile icon={icon} tone={tone} />} {...texts} />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => <ProjectExport project={project} audience={route.params.audience ?? 'team'} />}
    </ProjectGate>
  );
}
