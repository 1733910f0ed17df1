import { useWatch } from 'react-hook-form';
import type { Task } from '../../../shared/api/types';
import type { EditDraft } from '../../../shared/items/useEditDraft';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { hasDifferences } from '../../../shared/sync/diffFields';
import { showToast } from '../../../shared/ui';
import { useDiscardConfirmation, type ProjectView } from '../../projects';
import { canChangeTaskAudience } from '../domain/status';
import type { TaskValues } from '../domain/taskForm';
import { removeUploadedFiles } from '../domain/taskValues';
import { useTaskForm } from './useTaskForm';

export interface SavedTaskEditorProps {
  project: ProjectView;
  /** The task as it was when the editor opened. */
  task: Task;
  /** The task as it is now, or else `task`. */
  currentTask: Task;
  /** Only differences from its `baseValues` are sent. */
  draft: EditDraft<TaskValues>;
  /** True once someone has deleted the task. Saving then creates a new one. */
  isDeleted: boolean;
}

export function useSavedTaskEditor(props: SavedTaskEditorProps) {
  const { project, task, currentTask, draft, isDeleted } = props;
  const sync = useSync();
  const navigation = useAppNavigation();
  const savedValues = draft.baseValues;
  const isEdited = (values: TaskValues) => hasDifferences(values, savedValues);
  const {
    form,
    attachmentEditor,
    audience,
    createSaveHandler,
    createTask,
    updateTask,
    discardFiles,
  } = useTaskForm({
    project,
    initialValues: draft.initialValue ?? savedValues,
    savedValues,
    savedAudience: {
      base: savedValues.visibility,
      current: currentTask.visibility,
      isChangeable: canChangeTaskAudience(project, currentTask),
      hideItem: () =>
        sync.enqueue({
          type: 'task.update',
          projectId: project.id,
          rowId: task.id,
          body: { visibility: 'team' },
        }),
    },
    onChange: values => (isEdited(values) ? draft.saveDraft(values) : draft.clearDraft()),
  });
  const hasChanges = useWatch({ control: form.control, compute: isEdited });
  const { allowLeaving } = useDiscardConfirmation(hasChanges, {
    message: 'The task will stay as it was.',
    async onDiscard() {
      await draft.clearDraft();
      await discardFiles();
    },
  });

  const save = createSaveHandler(async values => {
    if (isDeleted) {
      await createTask({ ...removeUploadedFiles(values), status: 'open' });
      showToast('Saved as a new task');
    } else {
      await updateTask(
        { ...task, visibility: currentTask.visibility },
        values,
        draft.failedOperationId,
      );
    }
    await draft.clearDraft();
    allowLeaving();
    navigation.goBack();
  });
  return { form, attachmentEditor, audience, save };
}
