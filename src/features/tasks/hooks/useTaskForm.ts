import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import { createUploadChanges, useAttachmentEditor, type DraftAttachment } from '../../attachments';
import type { ProjectView } from '../../projects';
import {
  createTaskSchema,
  EMPTY_TASK_VALUES,
  listFormFiles,
  listSavedOptions,
  removeStaleReferences,
  type TaskValues,
} from '../domain/taskForm';
import { getChangedFields, hasChangedFields } from '../domain/taskWrites';

export type TaskForm = UseFormReturn<TaskValues, unknown, TaskValues>;

/** The form state and the writes that the editors of new and saved tasks share. */
export function useTaskForm(
  project: ProjectView,
  initialValues: TaskValues,
  savedValues = EMPTY_TASK_VALUES,
) {
  const sync = useSync();
  const { files } = useServices();
  const form: TaskForm = useForm({
    resolver: zodResolver(createTaskSchema(savedValues)),
    defaultValues: initialValues,
  });
  const attachmentEditor = useAttachmentEditor({
    project,
    attachments: useWatch({ control: form.control, name: 'attachments' }),
    onChange: attachments => form.setValue('attachments', attachments),
  });

  async function removeLocalFiles(attachments: DraftAttachment[]) {
    for (const { file } of attachments) if (file) await files.remove(file.path);
  }

  async function enqueueWithUploads(values: TaskValues, change: Change) {
    const savedFiles = listFormFiles({ ...values, options: listSavedOptions(values) });
    await sync.enqueue(...createUploadChanges(project.id, savedFiles), change);
    await removeLocalFiles(listFormFiles(values).filter(file => !savedFiles.includes(file)));
  }

  function createTask(values: TaskValues) {
    // The server refuses a reference to a file that was deleted or moved.
    const attachments = values.attachments.filter(
      ({ mediaId }) => !attachmentEditor.unavailableIds.includes(mediaId),
    );
    const validValues = removeStaleReferences({ ...values, attachments }, project);
    return enqueueWithUploads(values, {
      type: 'task.create',
      projectId: project.id,
      rowId: generateUuid(),
      body: { ...getChangedFields(validValues, EMPTY_TASK_VALUES), title: values.title },
    });
  }

  return {
    form,
    attachmentEditor,
    createTask,
    updateTask: async (taskId: string, values: TaskValues) => {
      if (!hasChangedFields(values, savedValues)) return;
      await enqueueWithUploads(values, {
        type: 'task.update',
        projectId: project.id,
        rowId: taskId,
        body: getChangedFields(values, savedValues),
      });
    },
    discardFiles: () => removeLocalFiles(listFormFiles(form.getValues())),
  };
}
