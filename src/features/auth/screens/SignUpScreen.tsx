import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField } from '../../../shared/ui';
import { AuthLayout } from '../components/AuthLayout';
import { AuthPrompt } from '../components/AuthPrompt';
import {
  createNextKeyProps,
  emailFieldProps,
  nameFieldProps,
  newPasswordFieldProps,
} from '../components/fieldProps';
import { useOpenPrivacyPolicy } from '../hooks/useOpenPrivacyPolicy';
import { useSignUpScreen } from '../hooks/useSignUpScreen';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { form, submit, openSignIn } = useSignUpScreen(route.params?.email);
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <AuthLayout>
      <FormField
        control={form.control}
        name="name"
        {...nameFieldProps}
        {...createNextKeyProps(() => form.setFocus('email'))}
      />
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
          {...newPasswordFieldProps}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FieldError message={form.formState.errors.root?.message} />
      </View>
      <View className="mt-1 gap-2.5">
        <Button label="Create account" isBusy={form.formState.isSubmitting} onPress={submit} />
        <View className="items-center">
          <AuthPrompt
            question="Already have an account?"
            linkLabel="Sign in"
            onPress={openSignIn}
          />
          <Button
            label="Privacy policy"
            variant="link"
            size="compact"
            onPress={openPrivacyPolicy}
          />
        </View>
      </View>
    </AuthLayout>
  );
}
