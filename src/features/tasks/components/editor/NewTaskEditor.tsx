import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useWatch } from 'react-hook-form';
import { Button, EditorHeader, ScrollScreen } from '../../../../shared/ui';
import { RestoredDraftNotice } from '../../../../shared/ui/RestoredDraftNotice';
import { AttachmentButtons } from '../../../attachments';
import { typeLabels } from '../../domain/labels';
import { useNewTaskEditor, type NewTaskEditorProps } from '../../hooks/useNewTaskEditor';
import { AudienceField } from './AudienceField';
import { TaskFormFields } from './TaskFormFields';

export function NewTaskEditor(props: NewTaskEditorProps) {
  const { project, setup } = props;
  const editor = useNewTaskEditor(props);
  const { form, attachmentEditor } = editor;
  const type = useWatch({ control: form.control, name: 'type' });
  const { isSubmitting } = form.formState;
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title={`New ${typeLabels[type].toLowerCase()}`}
          submitLabel="Save"
          isBusy={isSubmitting}
          onSubmit={editor.save}
          onCancel={editor.cancel}
        />
      }
      footer={
        <>
          <AudienceField project={project} form={form} audience={editor.audience} />
          <AttachmentButtons editor={attachmentEditor} />
          {type === 'punch' && setup.isOnPinWalk && (
            <Button
              label="Save and pin next"
              icon={MapPinPlus}
              size="compact"
              isDisabled={isSubmitting}
              onPress={editor.saveAndPinNext}
            />
          )}
          {!setup.isOnPinWalk && (
            <Button
              label="Save and add next"
              variant={type === 'punch' ? 'primary' : 'secondary'}
              size="compact"
              isDisabled={isSubmitting}
              onPress={editor.saveAndAddNext}
            />
          )}
        </>
      }
    >
      {setup.isRestoredDraft && <RestoredDraftNotice onDiscard={editor.discardDraft} />}
      <TaskFormFields
        project={project}
        form={form}
        attachmentEditor={attachmentEditor}
        isTitleFocused={!setup.isCameraFirst}
      />
    </ScrollScreen>
  );
}
