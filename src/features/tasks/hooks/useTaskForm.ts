import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import type { Task } from '../../../shared/api/types';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import { createSubmitHandler, withErrorToast } from '../../../shared/ui';
import { createUploadChanges, useAttachmentEditor, type DraftAttachment } from '../../attachments';
import { useEditorAudience, type ProjectView, type SavedAudience } from '../../projects';
import { createTaskSchema, listSavedOptions, type TaskValues } from '../domain/taskForm';
import { EMPTY_TASK_VALUES, listFormFiles, removeStaleReferences } from '../domain/taskValues';
import { addCurrency, createTaskBase, getChangedFields } from '../domain/taskWrites';

export type TaskForm = UseFormReturn<TaskValues, unknown, TaskValues>;

interface TaskFormOptions {
  project: ProjectView;
  initialValues: TaskValues;
  /** The values of the task that is edited. */
  savedValues?: TaskValues;
  savedAudience?: SavedAudience;
  /** Receives the values after every edit. */
  onChange: (values: TaskValues) => Promise<void>;
}

/** The form state and the writes that the editors of new and saved tasks share. */
export function useTaskForm(options: TaskFormOptions) {
  const { project, initialValues, savedValues = EMPTY_TASK_VALUES, onChange } = options;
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
  const chosenVisibility = useWatch({ control: form.control, name: 'visibility' });
  const audience = useEditorAudience(project, chosenVisibility, options.savedAudience);

  const reportChange = useEffectEvent(withErrorToast(onChange));
  useEffect(() => {
    // Blur and submission also notify subscribers, and must not store a cleared draft again.
    let latestJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json !== latestJson) reportChange(values);
        latestJson = json;
      },
    });
  }, [form]);

  async function removeLocalFiles(attachments: DraftAttachment[]) {
    for (const { file } of attachments) if (file) await files.remove(file.path);
  }

  async function enqueueWithUploads(
    values: TaskValues,
    change: Change,
    failedOperationId?: string,
  ) {
    const savedFiles = listFormFiles({ ...values, options: listSavedOptions(values) });
    const changes = [...createUploadChanges(project.id, savedFiles), change];
    await (failedOperationId
      ? sync.replaceOperation(failedOperationId, ...changes)
      : sync.enqueue(...changes));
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
      body: {
        ...addCurrency(getChangedFields(validValues, EMPTY_TASK_VALUES), project.currency),
        title: values.title,
        ...(values.sourcePostId && { sourcePostId: values.sourcePostId }),
      },
    });
  }

  async function updateTask(task: Task, values: TaskValues, failedOperationId?: string) {
    // The editor shows the current audience, so that is the one which the author saw.
    const seenValues = { ...savedValues, visibility: task.visibility };
    const changes = getChangedFields(values, seenValues);
    if (Object.keys(changes).length === 0) return discardFiles();
    await enqueueWithUploads(
      values,
      {
        type: 'task.update',
        projectId: project.id,
        rowId: task.id,
        body: {
          ...addCurrency(changes, project.currency),
          base: createTaskBase(task, seenValues, changes),
        },
      },
      failedOperationId,
    );
  }

  function discardFiles() {
    return removeLocalFiles(listFormFiles(form.getValues()));
  }

  /** Returns a handler that validates the form, settles its audience and calls `save`. */
  function createSaveHandler(save: (values: TaskValues) => Promise<void>) {
    return createSubmitHandler(form, async values => {
      if (await audience.confirmAudience())
        await save({ ...values, visibility: audience.visibility });
    });
  }

  return {
    form,
    attachmentEditor,
    audience,
    createSaveHandler,
    createTask,
    updateTask,
    discardFiles,
  };
}
