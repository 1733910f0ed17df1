import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CardGroup, FieldError, FormField } from '../../../../shared/ui';
import { AttachmentTray, type AttachmentEditor } from '../../../attachments';
import { LabelPicker, type ProjectView } from '../../../projects';
import type { TaskForm } from '../../hooks/useTaskForm';
import { AssigneeField } from './AssigneeField';
import { DueFields } from './DueFields';
import { PriceField } from './PriceField';

interface ChangeOrderFieldsProps {
  project: ProjectView;
  form: TaskForm;
  attachmentEditor: AttachmentEditor;
  isTitleFocused?: boolean;
}

export function ChangeOrderFields(props: ChangeOrderFieldsProps) {
  const { project, form, attachmentEditor, isTitleFocused = false } = props;
  const { control } = form;
  const { errors } = useFormState({ control });
  const roomId = useWatch({ control, name: 'roomId' });
  return (
    <>
      <View className="gap-4">
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="What is changing?"
          autoFocus={isTitleFocused}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('notes')}
        />
        <FormField
          control={control}
          name="notes"
          label="Scope"
          placeholder="What is included, and what is not"
          multiline
        />
        <PriceField form={form} name="price" currency={project.currency} label="Price" />
        <FormField
          control={control}
          name="addedDays"
          label="Working days added"
          placeholder="0"
          keyboardType="number-pad"
        />
      </View>
      <FieldError message={errors.root?.message} />
      <AttachmentTray editor={attachmentEditor} />
      <View className="mt-4">
        <CardGroup>
          <AssigneeField project={project} form={form} />
          <DueFields project={project} form={form} />
        </CardGroup>
      </View>
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={roomId}
        isOptional
        onChange={value => form.setValue('roomId', value)}
      />
    </>
  );
}
