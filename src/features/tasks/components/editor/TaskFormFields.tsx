import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { CardGroup, FieldError, FormField, SegmentedRow, Text } from '../../../../shared/ui';
import { Notice } from '../../../../shared/ui/Notice';
import { AttachmentTray, type AttachmentEditor } from '../../../attachments';
import { LabelPicker, type ProjectView } from '../../../projects';
import { canChangeAssignee } from '../../domain/assignment';
import { typeLabels } from '../../domain/labels';
import { getCurrentDecision } from '../../domain/status';
import type { TaskForm } from '../../hooks/useTaskForm';
import { AddSeveralButton } from './AddSeveralButton';
import { AssigneeField } from './AssigneeField';
import { ChangeOrderFields } from './ChangeOrderFields';
import { DueFields } from './DueFields';
import { OptionsField } from './OptionsField';
import { PinField } from './PinField';
import { StatusField } from './StatusField';
import { TagsField } from './TagsField';

const typeSegments = (['task', 'selection', 'punch'] as const).map(value => ({
  value,
  label: typeLabels[value],
}));

const titlePlaceholders = {
  task: 'What needs doing?',
  selection: 'What needs choosing?',
  punch: 'What needs fixing?',
};

interface TaskFormFieldsProps {
  project: ProjectView;
  form: TaskForm;
  attachmentEditor: AttachmentEditor;
  /** Undefined for a new task. */
  savedTask?: Task;
  isTitleFocused?: boolean;
}

/** Every field of the task editor that the user's role can change. */
export function TaskFormFields(props: TaskFormFieldsProps) {
  const { project, form, attachmentEditor, savedTask, isTitleFocused = false } = props;
  const { control } = form;
  const { errors } = useFormState({ control });
  const [type, status, roomId] = useWatch({ control, name: ['type', 'status', 'roomId'] });
  const isTypeLocked = savedTask !== undefined && savedTask.decisions.length > 0;
  const areOptionsLocked = savedTask?.status === 'done' && status === 'done';
  const areOptionsDropped = type !== 'selection' && Boolean(savedTask?.options.length);
  const isStatusEditable = project.can('changeTaskStatus', savedTask);
  const isAssigneeEditable = !savedTask || canChangeAssignee(project, savedTask);
  const scheduleFields = (
    <View className="mt-3">
      <CardGroup>
        {isAssigneeEditable && <AssigneeField project={project} form={form} />}
        <DueFields project={project} form={form} />
      </CardGroup>
    </View>
  );
  if (type === 'change_order') return <ChangeOrderFields {...props} />;
  if (savedTask && getCurrentDecision(savedTask)) {
    return (
      <>
        <Text role="heading" variant="heading">
          {savedTask.title}
        </Text>
        <Notice
          icon={Lock}
          message="This was approved. Reopen it to change its title, notes, room, attachments or options."
          className="mt-3"
        />
        <FieldError message={errors.root?.message} />
        {scheduleFields}
        <TagsField projectId={project.id} form={form} />
      </>
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        labelAccessory={
          !savedTask &&
          (type === 'task' || type === 'punch') && (
            <AddSeveralButton project={project} type={type} />
          )
        }
        placeholder={titlePlaceholders[type]}
        autoFocus={isTitleFocused}
        returnKeyType="done"
      />
      <FieldError message={errors.root?.message} />
      {!isTypeLocked && (
        <View className="mt-3">
          <SegmentedRow
            segments={typeSegments}
            value={type}
            onChange={value => form.setValue('type', value)}
          />
        </View>
      )}
      {areOptionsDropped && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message="Only a selection has options, so saving removes them."
          className="mt-3"
        />
      )}
      <AttachmentTray editor={attachmentEditor} />
      {scheduleFields}
      {type === 'selection' && areOptionsLocked && (
        <Notice
          icon={Lock}
          message="Reopen this selection to change its options."
          className="mt-3"
        />
      )}
      {type === 'selection' && !areOptionsLocked && <OptionsField project={project} form={form} />}
      <PinField projectId={project.id} form={form} />
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={roomId}
        isOptional
        onChange={value => form.setValue('roomId', value)}
      />
      <View className="mt-4">
        <FormField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Measurements, links, anything useful"
          multiline
        />
      </View>
      <TagsField projectId={project.id} form={form} />
      {isStatusEditable && <StatusField form={form} savedStatus={savedTask?.status ?? 'open'} />}
    </>
  );
}
