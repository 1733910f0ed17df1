import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField, Text } from '../../../shared/ui';
import { AuthLayout } from '../components/AuthLayout';
import { emailFieldProps } from '../components/emailFieldProps';
import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { form, submit } = useSignInScreen(route.params?.email);
  return (
    <AuthLayout>
      <FormField
        control={form.control}
        name="email"
        {...emailFieldProps}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Sign in" isBusy={form.formState.isSubmitting} onPress={submit} />
      <View className="flex-row flex-wrap items-center justify-center">
        <Text color="mutedText">New here?</Text>
        <Button
          label="Create an account"
          variant="link"
          size="compact"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </AuthLayout>
  );
}
