import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField, Text } from '../../../shared/ui';
import { AccountOwnerQuestion } from '../components/AccountOwnerQuestion';
import { newPasswordFieldProps } from '../components/fieldProps';
import { ResetFormLayout, ResetStatusLayout } from '../components/ResetLayouts';
import { TakeoverForm } from '../components/TakeoverForm';
import { useResetPasswordScreen } from '../hooks/useResetPasswordScreen';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { token } = route.params;
  const {
    form,
    submit,
    email,
    isExpired,
    replacedEmail,
    unconfirmedAccount,
    isOwnAccount,
    setIsOwnAccount,
  } = useResetPasswordScreen(token);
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
  if (unconfirmedAccount && isOwnAccount === undefined) {
    return <AccountOwnerQuestion account={unconfirmedAccount} onAnswer={setIsOwnAccount} />;
  }
  if (email && isOwnAccount === false) {
    return <TakeoverForm token={token} email={email} onCancel={() => setIsOwnAccount(true)} />;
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
