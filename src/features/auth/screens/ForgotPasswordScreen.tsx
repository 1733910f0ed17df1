import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField } from '../../../shared/ui';
import { emailFieldProps } from '../components/fieldProps';
import { ResetFormLayout, ResetStatusLayout } from '../components/ResetLayouts';
import { useForgotPasswordScreen } from '../hooks/useForgotPasswordScreen';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { form, submit, requestedEmail, showForm } = useForgotPasswordScreen(route.params?.email);
  if (requestedEmail) {
    return (
      <ResetStatusLayout
        title="Check your e-mail"
        message={`If ${requestedEmail} has an account, a reset link is on its way. Open it on this phone within an hour.`}
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button label="Nothing came? Try again" variant="link" onPress={showForm} />
      </ResetStatusLayout>
    );
  }
  return (
    <ResetFormLayout
      title="Forgot your password?"
      message="We'll e-mail you a link to reset it."
      submitLabel="Send reset link"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="email"
        {...emailFieldProps}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </ResetFormLayout>
  );
}
