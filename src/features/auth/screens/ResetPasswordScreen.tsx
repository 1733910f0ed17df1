import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField, Text } from '../../../shared/ui';
import { newPasswordFieldProps } from '../components/fieldProps';
import { ResetFormLayout, ResetStatusLayout } from '../components/ResetLayouts';
import { useResetPasswordScreen } from '../hooks/useResetPasswordScreen';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { form, submit, email, isExpired, replacedEmail } = useResetPasswordScreen(
    route.params.token,
  );
  if (isExpired) {
    return (
      <ResetStatusLayout
        title="This link has expired"
        message="A reset link works once, for one hour."
      >
        <Button
          label="Get a new link"
          onPress={() => navigation.replace('ForgotPassword', { email })}
        />
      </ResetStatusLayout>
    );
  }
  return (
    <ResetFormLayout
      title="Choose a new password"
      message={`For ${email ?? 'your account'}`}
      submitLabel="Save and sign in"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="password"
        label="New password"
        {...newPasswordFieldProps}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Text variant="secondary" color="mutedText" className="mt-4">
        To keep your account safe, this signs it out of other phones and removes its passkeys.
      </Text>
      {replacedEmail ? (
        <Text variant="secondary" weight="medium" color="warning" className="mt-2">
          It also signs {replacedEmail} out of this phone.
        </Text>
      ) : null}
    </ResetFormLayout>
  );
}
