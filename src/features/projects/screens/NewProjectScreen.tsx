import { View } from 'react-native';
import { EditorHeader, FieldError, FormField, ScrollScreen } from '../../../shared/ui';
import { useNewProjectScreen } from '../hooks/useNewProjectScreen';

export function NewProjectScreen() {
  const { form, submit } = useNewProjectScreen();
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="New project"
          submitLabel="Create"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <View className="gap-4">
        <FormField
          control={form.control}
          name="name"
          label="Project name"
          autoCapitalize="words"
          autoFocus
        />
        <FormField
          control={form.control}
          name="siteLabel"
          label="Site address"
          hint="Optional."
          autoCapitalize="words"
        />
        <FieldError message={form.formState.errors.root?.message} />
      </View>
    </ScrollScreen>
  );
}
