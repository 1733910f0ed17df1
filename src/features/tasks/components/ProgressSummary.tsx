import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../shared/sync/collections';
import { Button, Card, ProgressBar, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { listFixesToCheck } from '../domain/fixes';

const texts = {
  punch: { title: 'Punch list', doneLabel: 'accepted' },
  selection: { title: 'Selections', doneLabel: 'decided' },
};

interface ProgressSummaryProps {
  type: keyof typeof texts;
  project: ProjectView;
  tasks: TaskRow[];
  onOpenReport: () => void;
  /** Omit it to hide the camera button. */
  onOpenCamera?: () => void;
}

/** Heads a list that shows only punch items or only selections. */
export function ProgressSummary(props: ProgressSummaryProps) {
  const { type, project, tasks, onOpenReport, onOpenCamera } = props;
  const navigation = useAppNavigation();
  const { title, doneLabel } = texts[type];
  const uncheckedIds = listFixesToCheck(project, tasks).map(task => task.id);
  const doneCount = tasks.filter(task => task.status === 'done').length - uncheckedIds.length;
  return (
    <Card className="mb-3 mt-1 gap-3 p-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="mutedText">
          {`${doneCount} of ${tasks.length} ${doneLabel}`}
          {uncheckedIds.length > 0 && ` · ${uncheckedIds.length} to check`}
        </Text>
      </View>
      <ProgressBar
        label={title}
        fraction={doneCount / tasks.length}
        pendingFraction={uncheckedIds.length / tasks.length}
      />
      {uncheckedIds.length > 0 && project.can('reviewFix') && (
        <Button
          label={`Check ${formatCount(uncheckedIds.length, 'fix', 'fixes')}`}
          icon={ScanEye}
          size="compact"
          className="-mb-1"
          onPress={() =>
            navigation.navigate('CheckFixes', { projectId: project.id, taskIds: uncheckedIds })
          }
        />
      )}
      <View className="flex-row gap-2">
        {onOpenCamera && (
          <Button
            label="Add item"
            accessibilityLabel="Add item with the camera"
            icon={Camera}
            variant="secondary"
            size="compact"
            className="grow"
            onPress={onOpenCamera}
          />
        )}
        <Button
          label="PDF"
          accessibilityLabel="Create a PDF report"
          icon={FileText}
          variant="secondary"
          size="compact"
          className="grow"
          onPress={onOpenReport}
        />
      </View>
    </Card>
  );
}
