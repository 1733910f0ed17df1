import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { hasStatus } from '../../../shared/api/errors';
import { useSessionManager, useSync } from '../../../shared/session/hooks';
import { createSubmitHandler, requestConfirmation, showToast } from '../../../shared/ui';
import { useSoleProProjects } from './useSoleProProjects';

const deleteAccountSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export function useDeleteAccountScreen() {
  const sessionManager = useSessionManager();
  const { api, userId } = useSync();
  const soleProProjects = useSoleProProjects();
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });

  const submit = createSubmitHandler(form, async body => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await unwrapReply(api.DELETE('/me', { body }));
    } catch (error) {
      if (hasStatus(error, 409)) soleProProjects.refresh();
      throw error;
    }
    await sessionManager.eraseAccount(userId);
    showToast('Your account was deleted');
  });

  return { form, submit, ...soleProProjects };
}
