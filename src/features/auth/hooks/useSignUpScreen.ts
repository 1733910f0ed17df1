import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { emailSchema, passwordSchema, userNameSchema } from '../../../shared/api/fields';
import { useIncomingLinks } from '../../../shared/navigation/incomingLinks';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const signUpSchema = z.object({
  name: userNameSchema,
  email: emailSchema,
  password: passwordSchema,
});

export function useSignUpScreen(email = '') {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const incomingLinks = useIncomingLinks();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email, password: '' },
  });
  const submit = createSubmitHandler(form, async values => {
    const { pendingLink } = incomingLinks.store.getState();
    const inviteToken = pendingLink?.type === 'invite' ? pendingLink.token : undefined;
    const body = { ...values, inviteToken };
    await sessionManager.signIn(
      await unwrapReply(sessionManager.publicApi.POST('/auth/signup', { body })),
    );
  });
  return {
    form,
    submit,
    openSignIn: () => navigation.popTo('SignIn', { email: form.getValues('email') }),
  };
}
