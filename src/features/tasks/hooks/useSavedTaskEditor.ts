import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Task } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import {
  createSubmitHandler,
  requestConfirmation,
  showToast,
  withErrorToast,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { createTaskValues, removeUploadedFiles } from '../domain/taskForm';
import { hasChangedFields } from '../domain/taskWrites';
import { useTaskForm } from './useTaskForm';

export interface SavedTaskEditorProps {
  project: ProjectView;
  /** The task as it was when the editor opened. Only differences from it are sent. */
  task: Task;
  /** True once someone has deleted the task. Saving then creates a new one. */
  isDeleted: boolean;
}

export function useSavedTaskEditor({ project, task, isDeleted }: SavedTaskEditorProps) {
  const navigation = useAppNavigation();
  const [savedValues] = useState(() => createTaskValues(task));
  const [isSaved, setIsSaved] = useState(false);
  const { form, attachmentEditor, createTask, updateTask, discardFiles } = useTaskForm(
    project,
    savedValues,
    savedValues,
  );

  async function confirmLeaving(): Promise<boolean> {
    if (!hasChangedFields(form.getValues(), savedValues)) return true;
    return requestConfirmation({
      title: 'Discard your changes?',
      message: "The changes you made here haven't been saved.",
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(
    !isSaved,
    withErrorToast(async ({ data }) => {
      if (!(await confirmLeaving())) return;
      await discardFiles();
      navigation.dispatch(data.action);
    }),
  );

  // Leaving waits for the render that switches off the confirmation above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = createSubmitHandler(form, async values => {
    if (isDeleted) {
      await createTask({ ...removeUploadedFiles(values), status: 'open' });
      showToast('Saved as a new task');
    } else {
      await updateTask(task.id, values);
    }
    setIsSaved(true);
  });
  return { form, attachmentEditor, save };
}
