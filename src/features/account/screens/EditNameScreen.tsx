import { EditorHeader, FieldError, FormField, ScrollScreen } from '../../../shared/ui';
import { nameFieldProps } from '../../auth';
import { useEditNameScreen } from '../hooks/useEditNameScreen';

export function EditNameScreen() {
  const { form, submit } = useEditNameScreen();
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Edit name"
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        {...nameFieldProps}
        hint="Everyone in your projects sees this name."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}
