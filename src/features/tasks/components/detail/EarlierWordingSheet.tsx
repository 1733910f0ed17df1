import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { formatDateTime } from '../../../../shared/format/dates';
import { BottomSheet, Button, SectionLabel, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { getEarlierWording, type Activity } from '../../domain/history';
import { getCurrentDecision, getTaskPermissions } from '../../domain/status';
import { useQuickEdit } from '../../hooks/useQuickEdit';

interface EarlierWordingSheetProps {
  project: ProjectView;
  task: Task;
  /** Outlives `isVisible`, so that the sheet keeps its text while it closes. */
  activity: Activity | undefined;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the text that an edit replaced beside the current one, and restores it. */
export function EarlierWordingSheet(props: EarlierWordingSheetProps) {
  const { project, task, activity, isVisible, onClose } = props;
  const saveChanges = useQuickEdit(task);
  const wording = activity && getEarlierWording(activity);
  if (!activity || !wording) return null;
  const { field, text } = wording;
  const canRestore =
    getTaskPermissions(project, task).canEdit && !getCurrentDecision(task) && text !== task[field];

  function restoreText() {
    onClose();
    saveChanges({ [field]: text }, `Restored the earlier ${field}`);
  }

  return (
    <BottomSheet
      title={`Earlier ${field}`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        canRestore && <Button label="Restore this text" icon={RotateCcw} onPress={restoreText} />
      }
    >
      <Text variant="secondary" color="mutedText">
        {`Until ${formatDateTime(activity.createdAt)}. Clients don't see earlier wording.`}
      </Text>
      <View className="mt-3 rounded-input bg-muted p-3.5">
        <Text selectable>{text}</Text>
      </View>
      <SectionLabel label="Now" />
      <Text color="mutedText" selectable className="px-0.5">
        {task[field] ?? 'No notes'}
      </Text>
    </BottomSheet>
  );
}
