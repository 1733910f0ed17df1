import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  FieldError,
  FormField,
  Header,
  Screen,
  ScrollScreen,
} from '../../../shared/ui';
import { emailFieldProps } from '../components/fieldProps';
import { FormIntroduction } from '../components/FormIntroduction';
import { useForgotPasswordScreen } from '../hooks/useForgotPasswordScreen';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { form, submit, requestedEmail, showForm } = useForgotPasswordScreen(route.params?.email);
  const header = <Header title="Reset password" />;
  if (requestedEmail) {
    return (
      <Screen>
        {header}
        <EmptyState
          illustration="mail"
          title="Check your e-mail"
          message={`If ${requestedEmail} has an account, a reset link is on its way. Open it on this phone within an hour.`}
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button label="Nothing came? Try again" variant="link" onPress={showForm} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label="Send reset link" isBusy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <FormIntroduction
        title="Forgot your password?"
        message="We'll e-mail you a link to reset it."
      />
      <FormField
        control={form.control}
        name="email"
        {...emailFieldProps}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}
