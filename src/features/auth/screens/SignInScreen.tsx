import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { AuthLayout } from '../components/AuthLayout';
import { AuthPrompt } from '../components/AuthPrompt';
import {
  createNextKeyProps,
  currentPasswordFieldProps,
  emailFieldProps,
} from '../components/fieldProps';
import { ForgotPasswordLink } from '../components/ForgotPasswordLink';
import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { form, submit, ...screen } = useSignInScreen(route.params?.email);
  return (
    <AuthLayout>
      {screen.isSessionExpired && (
        <Notice
          icon={Clock}
          tone="warning"
          message="You were signed out. Anything unsent will send once you sign in again."
        />
      )}
      {screen.isAccountDeleted && (
        <Notice
          icon={UserX}
          message="The account on this phone was deleted, along with its drafts and anything unsent."
        />
      )}
      <FormField
        control={form.control}
        name="email"
        {...emailFieldProps}
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <View>
        <FormField
          control={form.control}
          name="password"
          label="Password"
          {...currentPasswordFieldProps}
          labelAccessory={<ForgotPasswordLink onPress={screen.openForgotPassword} />}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FieldError message={form.formState.errors.root?.message} />
      </View>
      <View className="mt-1 gap-2.5">
        <Button label="Sign in" isBusy={form.formState.isSubmitting} onPress={submit} />
        {screen.isPasskeySupported && (
          <Button
            label="Sign in with a passkey"
            variant="secondary"
            icon={KeyRound}
            isBusy={screen.isPasskeyPending}
            onPress={screen.signInWithPasskey}
          />
        )}
        <AuthPrompt
          question="New here?"
          linkLabel="Create an account"
          onPress={screen.openSignUp}
        />
        <Button
          label="I have an invite"
          variant="link"
          size="compact"
          className="-mt-2.5"
          onPress={screen.openInviteEntry}
        />
      </View>
    </AuthLayout>
  );
}
