import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { emailSchema } from '../../../shared/api/fields';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function useForgotPasswordScreen(email = '') {
  const { publicApi } = useSessionManager();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });
  const submit = createSubmitHandler(form, async body => {
    await unwrapReply(publicApi.POST('/auth/forgot-password', { body }));
    setRequestedEmail(body.email);
  });
  return { form, submit, requestedEmail, showForm: () => setRequestedEmail(undefined) };
}
