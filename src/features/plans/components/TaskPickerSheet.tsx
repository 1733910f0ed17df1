import { useRef, useState } from 'react';
import { View } from 'react-native';
import { foldText } from '../../../shared/format/folding';
import type { TaskRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { ListRow, Text } from '../../../shared/ui';
import { FindField } from '../../../shared/ui/FindField';
import { FormSheet } from '../../documents';
import type { ProjectView } from '../../projects';
import { formatTaskTitle } from '../../tasks';

const MAX_ROW_COUNT = 20;

interface TaskPickerSheetProps {
  project: ProjectView;
  title: string;
  isVisible: boolean;
  isEligible: (task: TaskRow) => boolean;
  onClose: () => void;
  /** Runs after the sheet has closed. */
  onPick: (task: TaskRow) => void;
}

function TaskChoices({
  project,
  isEligible,
  onPick,
}: Pick<TaskPickerSheetProps, 'project' | 'isEligible' | 'onPick'>) {
  const [query, setQuery] = useState('');
  const term = foldText(query.trim());
  const tasks = useCollection(project.id, 'tasks').rows.filter(
    task =>
      task.status !== 'done' && isEligible(task) && foldText(formatTaskTitle(task)).includes(term),
  );
  return (
    <>
      <FindField label="Find a task" value={query} className="my-2" onChange={setQuery} />
      <View className="-mx-4">
        {tasks.slice(0, MAX_ROW_COUNT).map(task => (
          <ListRow
            key={task.id}
            title={formatTaskTitle(task)}
            subtitle={[project.getLabelName(task.roomId), task.pin && 'Pinned']
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onPick(task)}
          />
        ))}
      </View>
      {(tasks.length === 0 || tasks.length > MAX_ROW_COUNT) && (
        <Text variant="secondary" color="mutedText" className="py-4 text-center">
          {tasks.length === 0
            ? 'No open task matches.'
            : 'Type a title or number to find the others.'}
        </Text>
      )}
    </>
  );
}

export function TaskPickerSheet({
  project,
  isEligible,
  onPick,
  ...sheetProps
}: TaskPickerSheetProps) {
  const pickedTask = useRef<TaskRow>(undefined);

  function reportPick() {
    if (pickedTask.current) onPick(pickedTask.current);
    pickedTask.current = undefined;
  }

  return (
    <FormSheet {...sheetProps} onHidden={reportPick}>
      <TaskChoices
        project={project}
        isEligible={isEligible}
        onPick={task => {
          pickedTask.current = task;
          sheetProps.onClose();
        }}
      />
    </FormSheet>
  );
}
