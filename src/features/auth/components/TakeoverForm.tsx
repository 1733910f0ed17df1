import { View } from 'react-native';
import { Button, FieldError, FormField } from '../../../shared/ui';
import { useTakeoverForm } from '../hooks/useTakeoverForm';
import { createNextKeyProps, nameFieldProps, newPasswordFieldProps } from './fieldProps';
import { ResetFormLayout } from './ResetLayouts';

interface TakeoverFormProps {
  token: string;
  email: string;
  onCancel: () => void;
}

/** Creates an account for an address that a stranger's unconfirmed account holds. */
export function TakeoverForm({ token, email, onCancel }: TakeoverFormProps) {
  const { form, submit } = useTakeoverForm(token);
  return (
    <ResetFormLayout
      title="Start your own account"
      message={`The other account is closed for good, and ${email} becomes yours.`}
      submitLabel="Create account"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submit}
    >
      <View className="gap-4">
        <FormField
          control={form.control}
          name="name"
          {...nameFieldProps}
          {...createNextKeyProps(() => form.setFocus('password'))}
        />
        <FormField
          control={form.control}
          name="password"
          label="Password"
          {...newPasswordFieldProps}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </View>
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="The other account is mine" variant="link" onPress={onCancel} />
    </ResetFormLayout>
  );
}
