import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { showToast, withErrorToast } from '../../../shared/ui';
import { confirmDiscarding, type ProjectView } from '../../projects';
import { continuePinWalk, endPinWalk, type NewTaskSetup } from '../domain/newTaskSetup';
import type { TaskValues } from '../domain/taskForm';
import { createNextValues, EMPTY_TASK_VALUES, hasContent } from '../domain/taskValues';
import { useTaskForm } from './useTaskForm';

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

  return {
    form,
    attachmentEditor,
    audience,
    save: createCreationHandler(() => {
      endPinWalk(project.id);
      navigation.goBack();
    }),
    saveAndPinNext: createCreationHandler(values => {
      continuePinWalk(project.id, values);
      navigation.goBack();
    }),
    saveAndAddNext: createCreationHandler(values => {
      showToast(`Saved “${values.title}”`);
      onRestart({ values: createNextValues(values), isCameraFirst: setup.isCameraFirst });
    }),
    cancel: withErrorToast(async () => {
      // The form can begin with content that no edit has saved yet, such as a sheet's markup.
      if (hasContent(form.getValues())) {
        await saveDraft(form.getValues());
        showToast('Draft saved');
      }
      navigation.goBack();
    }),
    discardDraft: withErrorToast(async () => {
      if (!(await confirmDiscarding('this draft', 'Its text and attachments will be removed.')))
        return;
      await clearDraft();
      await discardFiles();
      const { isOnPinWalk } = setup;
      const { type, pin } = form.getValues();
      onRestart({
        values: { ...EMPTY_TASK_VALUES, type, pin: isOnPinWalk ? pin : null },
        isOnPinWalk,
      });
    }),
  };
}
