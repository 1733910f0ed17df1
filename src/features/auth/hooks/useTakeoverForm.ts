import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { passwordSchema, userNameSchema } from '../../../shared/api/fields';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const takeoverSchema = z.object({ name: userNameSchema, password: passwordSchema });

export function useTakeoverForm(token: string) {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(takeoverSchema),
    defaultValues: { name: '', password: '' },
  });
  const submit = createSubmitHandler(form, async values => {
    const body = { ...values, token };
    await sessionManager.signIn(
      await unwrapReply(sessionManager.publicApi.POST('/auth/take-over', { body })),
    );
  });
  return { form, submit };
}
