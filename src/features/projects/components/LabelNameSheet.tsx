import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import {
  BottomSheet,
  Button,
  createSubmitHandler,
  FieldError,
  FormField,
} from '../../../shared/ui';
import { createLabelSchema, labelKinds, type LabelKind } from '../domain/labels';

interface LabelNameSheetProps {
  kind: LabelKind;
  /** The name of the label to rename. Without it the sheet adds a label. */
  currentName?: string;
  otherNames: string[];
  isVisible: boolean;
  onSubmit: (name: string) => Promise<void> | void;
  onClose: () => void;
}

export function LabelNameSheet({
  kind,
  currentName = '',
  otherNames,
  isVisible,
  onSubmit,
  onClose,
}: LabelNameSheetProps) {
  const form = useForm({
    resolver: zodResolver(createLabelSchema(kind, otherNames)),
    defaultValues: { name: currentName },
  });
  // Text that was typed but not saved is still there when the sheet reopens for the same label.
  useEffect(() => form.reset({ name: currentName }), [form, currentName]);

  const submit = createSubmitHandler(form, async ({ name }) => {
    await onSubmit(name);
    onClose();
    form.reset();
  });
  return (
    <BottomSheet
      title={currentName ? `Rename ${kind}` : `New ${kind}`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label={currentName ? 'Rename' : 'Add'}
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder={labelKinds[kind].placeholder}
        hint={currentName ? `Everything in this ${kind} gets the new name.` : undefined}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </BottomSheet>
  );
}
