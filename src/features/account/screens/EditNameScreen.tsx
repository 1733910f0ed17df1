import { View } from 'react-native';
import { EditorHeader, FieldError, FormField, ScrollScreen } from '../../../shared/ui';
import { nameFieldProps } from '../../auth';
import { useEditNameScreen } from '../hooks/useEditNameScreen';

export function EditNameScreen() {
  const { form, submit } = useEditNameScreen();
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Name and phone"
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
      <View className="mt-4">
        <FormField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          hint="Your team can call and text you. Where you are a Pro, so can clients and trades."
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </View>
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}
