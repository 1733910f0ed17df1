import { View } from 'react-native';
import { EditorHeader, FieldError, FormField, ScrollScreen, Text } from '../../../shared/ui';
import { createNextKeyProps, currentPasswordFieldProps, newPasswordFieldProps } from '../../auth';
import { OwnForgotPasswordLink } from '../components/OwnForgotPasswordLink';
import { useChangePasswordScreen } from '../hooks/useChangePasswordScreen';

export function ChangePasswordScreen() {
  const { form, submit } = useChangePasswordScreen();
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Password"
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <View className="gap-5">
        <Text color="mutedText">
          Changing your password signs you out on other phones. Your passkeys keep working.
        </Text>
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          {...currentPasswordFieldProps}
          labelAccessory={<OwnForgotPasswordLink />}
          autoFocus
          {...createNextKeyProps(() => form.setFocus('newPassword'))}
        />
        <FormField
          control={form.control}
          name="newPassword"
          label="New password"
          {...newPasswordFieldProps}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </View>
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}
