import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { Pressable, View, type PressableProps } from 'react-native';
import { formatDay } from '../../../shared/format/dates';
import type { MediaRow } from '../../../shared/sync/collections';
import { Footer, Icon, Pill, Text, type ColorName, type IconComponent } from '../../../shared/ui';
import { TeamOnlyBadge, type ProjectView } from '../../projects';
import { formatFileDetails } from '../domain/fileDetails';
import type { VersionCredit } from '../domain/versions';
import type { FileActions } from '../hooks/useFileActions';
import { useFileStatus } from '../hooks/useFileStatus';
import { useKeptState } from '../hooks/useKeptState';
import { FileStatusText } from './FileStatusText';

const keepTools = {
  none: { icon: CircleArrowDown, label: 'Keep on phone', color: 'foreground' },
  waiting: { icon: CloudDownload, label: 'Not on phone yet', color: 'warning' },
  kept: { icon: CircleCheck, label: 'Kept on phone', color: 'success' },
} as const;

interface ToolProps extends PressableProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
}

function Tool({ icon, label, color = 'foreground', ...props }: ToolProps) {
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-1 items-center gap-1 pt-1 active:opacity-60"
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="label"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface FileCaptionProps {
  project: ProjectView;
  file: MediaRow;
  credit: VersionCredit | undefined;
}

function FileCaption({ project, file, credit }: FileCaptionProps) {
  return (
    <>
      <Text variant="secondary" weight="medium" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {credit
          ? `Added by ${project.getPerson(credit.authorId).name} · ${formatDay(new Date(credit.addedAt))}`
          : `Version ${file.versionNumber}`}
      </Text>
      <Text variant="secondary" color="mutedText" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {formatFileDetails(project, file)}
      </Text>
    </>
  );
}

interface ViewerToolbarProps {
  file: MediaRow;
  credit: VersionCredit | undefined;
  actions: FileActions;
  isEarlierVersion: boolean;
}

export function ViewerToolbar({ file, credit, actions, isEarlierVersion }: ViewerToolbarProps) {
  const keptState = useKeptState(file);
  const isMarked = keptState !== 'none';
  const status = useFileStatus(file.id);
  return (
    <Footer>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {status ? (
            <FileStatusText status={status} />
          ) : (
            <FileCaption project={actions.project} file={file} credit={credit} />
          )}
        </View>
        {file.versionNumber > 1 && <Pill label={`v${file.versionNumber}`} tone="info" />}
        <TeamOnlyBadge visibility={file.visibility} />
      </View>
      <View className="-mb-1 flex-row">
        <Tool
          icon={Share}
          label="Share"
          // A link always leads to the current version.
          onPress={() =>
            isEarlierVersion ? actions.shareFile(file) : actions.selectFile(file, 'share')
          }
        />
        <Tool icon={Download} label="Download" onPress={() => actions.download(file)} />
        {!isEarlierVersion && !file.localFile && (
          <Tool
            role="checkbox"
            aria-label="Keep on this phone"
            aria-checked={isMarked}
            {...keepTools[keptState]}
            onPress={() => actions.setKept(file, !isMarked)}
          />
        )}
      </View>
    </Footer>
  );
}
