import { EditorHeader, FieldError, FormField, ScrollScreen } from '../../../shared/ui';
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
        label="Your name"
        hint="Everyone in your projects sees this name."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}
