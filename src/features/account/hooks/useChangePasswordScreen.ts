import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { passwordSchema } from '../../../shared/api/fields';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler, showToast } from '../../../shared/ui';

const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: passwordSchema,
});

export function useChangePasswordScreen() {
  const navigation = useAppNavigation();
  const { api } = useSync();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = createSubmitHandler(form, async body => {
    await unwrapReply(api.POST('/me/password', { body }));
    navigation.goBack();
    showToast('Password changed');
  });
  return { form, submit };
}
