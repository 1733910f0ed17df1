import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import type { Task } from '../../../shared/api/types';
import { Button, Card, ProgressBar, Text } from '../../../shared/ui';

const texts = {
  punch: { title: 'Punch list', doneLabel: 'done' },
  selection: { title: 'Selections', doneLabel: 'decided' },
};

interface ProgressSummaryProps {
  type: keyof typeof texts;
  tasks: Task[];
  onOpenReport: () => void;
  /** Omit it to hide the camera button. */
  onOpenCamera?: () => void;
}

/** Heads a list that shows only punch items or only selections. */
export function ProgressSummary({ type, tasks, onOpenReport, onOpenCamera }: ProgressSummaryProps) {
  const { title, doneLabel } = texts[type];
  const doneCount = tasks.filter(task => task.status === 'done').length;
  return (
    <Card className="mb-3 mt-1 gap-3 p-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="mutedText">
          {`${doneCount} of ${tasks.length} ${doneLabel}`}
        </Text>
      </View>
      <ProgressBar label={title} fraction={doneCount / tasks.length} />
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
