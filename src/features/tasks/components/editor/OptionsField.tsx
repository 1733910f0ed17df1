import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Controller, useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { limits } from '../../../../shared/api/generated/rules';
import { useServices } from '../../../../shared/ports/services';
import {
  Button,
  Card,
  FieldError,
  IconButton,
  requestConfirmation,
  SectionLabel,
  Text,
  TextInput,
  withErrorToast,
} from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { isOptionBlank } from '../../domain/taskForm';
import type { TaskForm } from '../../hooks/useTaskForm';
import { OptionPhotoField } from './OptionPhotoField';
import { PriceField } from './PriceField';

const optionInputs = {
  name: { placeholder: 'Option name', className: 'min-h-11 border-b border-border text-[15px]' },
  detail: { placeholder: 'Detail', className: 'min-h-11 text-[15px]' },
};

interface OptionInputProps {
  form: TaskForm;
  index: number;
  name: keyof typeof optionInputs;
}

function OptionInput({ form, index, name }: OptionInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: `options.${index}.${name}` });
  return (
    <>
      <TextInput
        {...optionInputs[name]}
        ref={ref}
        label={`Option ${index + 1} ${name}`}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

/** The editable options of a selection. */
export function OptionsField({ project, form }: { project: ProjectView; form: TaskForm }) {
  const { files } = useServices();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const isFull = fields.length >= limits.optionCount;

  const removeOption = withErrorToast(async (index: number) => {
    const option = form.getValues(`options.${index}`);
    const isConfirmed =
      isOptionBlank(option) ||
      (await requestConfirmation({
        title: `Remove ${option.name.trim() || 'this option'}?`,
        message: 'Its name, detail and photo are removed from this selection.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    remove(index);
    if (option.photo?.file) await files.remove(option.photo.file.path);
  });

  return (
    <View>
      <SectionLabel label="Options" count={fields.length || undefined} />
      <View className="gap-2">
        {fields.map(({ id }, index) => (
          <Card key={id} className="flex-row py-2 pl-2">
            <Controller
              control={form.control}
              name={`options.${index}.photo`}
              render={({ field }) => (
                <OptionPhotoField
                  projectId={project.id}
                  optionLabel={`option ${index + 1}`}
                  photo={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <View className="ml-3 min-w-0 flex-1">
              <OptionInput form={form} index={index} name="name" />
              <OptionInput form={form} index={index} name="detail" />
              {project.can('setOptionPrice') && (
                <View className="border-t border-border">
                  <PriceField
                    form={form}
                    name={`options.${index}.price`}
                    currency={project.currency}
                    label={`Option ${index + 1} price`}
                    isBare
                  />
                </View>
              )}
            </View>
            <IconButton
              icon={X}
              label={`Remove option ${index + 1}`}
              color="mutedText"
              size={18}
              onPress={() => removeOption(index)}
            />
          </Card>
        ))}
        {!isFull && (
          <Button
            label="Add option"
            icon={Plus}
            variant="secondary"
            size="compact"
            onPress={() =>
              append({ optionId: generateUuid(), name: '', detail: '', photo: null, price: null })
            }
          />
        )}
        <Text variant="secondary" color="mutedText">
          {isFull
            ? `A selection can have up to ${limits.optionCount} options.`
            : 'The assignee approves one option, and the decision is kept on record.'}
        </Text>
      </View>
    </View>
  );
}
