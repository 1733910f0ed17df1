import { useWatch } from 'react-hook-form';
import type { Task } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { hasDifferences } from '../../../shared/sync/diffFields';
import type { Draft } from '../../../shared/sync/useDraft';
import { createSubmitHandler, showToast } from '../../../shared/ui';
import { useDiscardConfirmation, type ProjectView } from '../../projects';
import type { TaskValues } from '../domain/taskForm';
import { createTaskValues, removeUploadedFiles } from '../domain/taskValues';
import { useTaskForm } from './useTaskForm';

export interface SavedTaskEditorProps {
  project: ProjectView;
  /** The task as it was when the editor opened. Only differences from it are sent. */
  task: Task;
  draft: Draft<TaskValues>;
  /** True once someone has deleted the task. Saving then creates a new one. */
  isDeleted: boolean;
}

export function useSavedTaskEditor({ project, task, draft, isDeleted }: SavedTaskEditorProps) {
  const navigation = useAppNavigation();
  const savedValues = createTaskValues(task);
  const isEdited = (values: TaskValues) => hasDifferences(values, savedValues);
  const { form, attachmentEditor, createTask, updateTask, discardFiles } = useTaskForm({
    project,
    initialValues: draft.initialValue ?? savedValues,
    savedValues,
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

  const save = createSubmitHandler(form, async values => {
    if (isDeleted) {
      await createTask({ ...removeUploadedFiles(values), status: 'open' });
      showToast('Saved as a new task');
    } else {
      await updateTask(task.id, values);
    }
    await draft.clearDraft();
    allowLeaving();
    navigation.goBack();
  });
  return { form, attachmentEditor, save };
}
