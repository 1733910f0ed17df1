import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../../shared/session/hooks';
import type { TaskRow } from '../../../../shared/sync/collections';
import { Chip, Footer, withErrorToast } from '../../../../shared/ui';
import { MultiSelectBar } from '../../../../shared/ui/MultiSelectBar';
import { ToolbarButton } from '../../../../shared/ui/ToolbarButton';
import { PersonPicker } from '../../../contacts';
import type { ProjectView } from '../../../projects';
import {
  createAssignAction,
  createCompleteAction,
  createDeleteAction,
  type BatchAction,
} from '../../domain/batches';
import { useBatchAction } from '../../hooks/useBatchAction';
import type { MultiSelect } from '../../hooks/useMultiSelect';

/** Replaces the filter bar in multi-select mode. */
export function MultiSelectHeader({ multiSelect }: { multiSelect: MultiSelect }) {
  const { selectedTasks, selectLaterTasks, end } = multiSelect;
  return (
    <MultiSelectBar selectedCount={selectedTasks.length} prompt="Select tasks" onEnd={end}>
      {selectLaterTasks && (
        <Chip label="This and all later" icon={ListChecks} onPress={selectLaterTasks} />
      )}
    </MultiSelectBar>
  );
}

/** Returns an id that matches no choice when the tasks have different assignees. */
function findSharedAssigneeId(tasks: TaskRow[]): string | null {
  const [assigneeId = null, ...otherIds] = new Set(tasks.map(task => task.assigneeId));
  return otherIds.length > 0 ? '' : assigneeId;
}

/** The actions on the selected tasks. */
export function MultiSelectFooter({
  project,
  multiSelect,
}: {
  project: ProjectView;
  multiSelect: MultiSelect;
}) {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const runAction = useBatchAction(project.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { selectedTasks: tasks, end } = multiSelect;
  const isDisabled = tasks.length === 0;
  const submit = withErrorToast(async (action: BatchAction) => {
    await runAction(action);
    end();
  });
  const openMove = () =>
    navigation.navigate('MoveTasks', { projectId: project.id, taskIds: tasks.map(({ id }) => id) });
  return (
    <Footer>
      <View role="toolbar" aria-label="Selected tasks" className="-my-1 flex-row">
        <ToolbarButton
          label="Move"
          icon={CalendarClock}
          isDisabled={isDisabled}
          onPress={openMove}
        />
        <ToolbarButton
          label="Assign"
          icon={UserRound}
          isDisabled={isDisabled}
          onPress={() => setIsSheetVisible(true)}
        />
        <ToolbarButton
          label="Done"
          icon={CircleCheck}
          isDisabled={isDisabled}
          onPress={() => submit(createCompleteAction(tasks, userId))}
        />
        <ToolbarButton
          label="Delete"
          icon={Trash2}
          color="danger"
          isDisabled={isDisabled}
          onPress={() => submit(createDeleteAction(project, tasks))}
        />
      </View>
      <PersonPicker
        title="Assign to"
        value={findSharedAssigneeId(tasks)}
        project={project}
        visibility={tasks.some(task => task.visibility === 'team') ? 'team' : 'everyone'}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onChange={assigneeId => submit(createAssignAction(project, tasks, assigneeId))}
      />
    </Footer>
  );
}
