import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField, Text } from '../../../shared/ui';
import { AuthLayout } from '../components/AuthLayout';
import { emailFieldProps, newPasswordFieldProps } from '../components/fieldProps';
import { useSignUpScreen } from '../hooks/useSignUpScreen';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { form, submit } = useSignUpScreen(route.params?.email);
  return (
    <AuthLayout>
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        {...emailFieldProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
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
        <View className="flex-row flex-wrap items-center justify-center">
          <Text color="mutedText">Already have an account?</Text>
          <Button
            label="Sign in"
            variant="link"
            size="compact"
            onPress={() => navigation.popTo('SignIn', { email: form.getValues('email') })}
          />
        </View>
      </View>
    </AuthLayout>
  );
}
