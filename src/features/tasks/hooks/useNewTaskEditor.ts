import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { showToast, withErrorToast } from '../../../shared/ui';
import { confirmDiscarding, type ProjectView } from '../../projects';
import type { TaskValues } from '../domain/taskForm';
import { createNextPunchValues, EMPTY_TASK_VALUES, hasContent } from '../domain/taskValues';
import { useTaskForm } from './useTaskForm';

/** How a form for a new task begins. */
export interface NewTaskSetup {
  values: TaskValues;
  isCameraFirst?: boolean;
  isRestoredDraft?: boolean;
}

export interface NewTaskEditorProps {
  project: ProjectView;
  setup: NewTaskSetup;
  saveDraft: (values: TaskValues) => Promise<void>;
  clearDraft: () => Promise<void>;
  /** Replaces the form with a new one. */
  onRestart: (setup: NewTaskSetup) => void;
}

export function useNewTaskEditor(props: NewTaskEditorProps) {
  const { project, setup, saveDraft, clearDraft, onRestart } = props;
  const navigation = useAppNavigation();
  const { form, attachmentEditor, audience, createSaveHandler, createTask, discardFiles } =
    useTaskForm({
      project,
      initialValues: setup.values,
      onChange: values => (hasContent(values) ? saveDraft(values) : clearDraft()),
    });

  const openCamera = useEffectEvent(() => attachmentEditor.addCameraPhotos());
  useEffect(() => {
    if (setup.isCameraFirst) openCamera();
  }, [setup.isCameraFirst]);

  function createCreationHandler(onSaved: (values: TaskValues) => void) {
    return createSaveHandler(async values => {
      await createTask(values);
      await clearDraft();
      onSaved(values);
    });
  }

  function createAddNextHandler(isCameraFirst: boolean) {
    return createCreationHandler(values => {
      showToast(`Saved “${values.title}”`);
      onRestart({ values: createNextPunchValues(values), isCameraFirst });
    });
  }

  return {
    form,
    attachmentEditor,
    audience,
    save: createCreationHandler(() => navigation.goBack()),
    saveAndAddNext: createAddNextHandler(false),
    saveAndPhotographNext: createAddNextHandler(true),
    cancel: () => {
      if (hasContent(form.getValues())) showToast('Draft saved');
      navigation.goBack();
    },
    discardDraft: withErrorToast(async () => {
      if (!(await confirmDiscarding('this draft', 'Its text and attachments will be removed.')))
        return;
      await clearDraft();
      await discardFiles();
      onRestart({ values: { ...EMPTY_TASK_VALUES, type: form.getValues('type') } });
    }),
  };
}
