import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { emailSchema, passwordSchema } from '../../../shared/api/fields';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function useSignInScreen(email = '') {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const submit = createSubmitHandler(form, async body =>
    sessionManager.signIn(
      await unwrapReply(sessionManager.publicApi.POST('/auth/login', { body })),
    ),
  );
  return { form, submit };
}
