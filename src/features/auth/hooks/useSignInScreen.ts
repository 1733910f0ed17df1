import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { emailSchema, passwordSchema } from '../../../shared/api/fields';
import { logError } from '../../../shared/logging/logError';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useServices } from '../../../shared/ports/services';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function useSignInScreen(initialEmail: string | undefined) {
  const navigation = useAppNavigation();
  const { passkeys } = useServices();
  const sessionManager = useSessionManager();
  const { publicApi } = sessionManager;
  const expiredEmail = useStore(sessionManager.store, state =>
    state.status === 'signedOut' ? state.expiredEmail : undefined,
  );
  const isAccountDeleted = useStore(
    sessionManager.store,
    state => state.status === 'signedOut' && state.isAccountDeleted === true,
  );
  const [isPasskeyPending, setIsPasskeyPending] = useState(false);
  // `values` also fills the field when an invite returns to this screen with an address.
  const form = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: initialEmail ?? expiredEmail ?? '', password: '' },
  });

  const submit = createSubmitHandler(form, async body =>
    sessionManager.signIn(await unwrapReply(publicApi.POST('/auth/login', { body }))),
  );

  async function signInWithPasskey() {
    form.clearErrors();
    setIsPasskeyPending(true);
    try {
      const options = await unwrapReply(publicApi.POST('/auth/passkey/options'));
      const body = await passkeys.getAssertion(options);
      if (!body) return;
      await sessionManager.signIn(await unwrapReply(publicApi.POST('/auth/passkey', { body })));
    } catch (error) {
      logError('passkey.signIn', error);
      form.setError('root', { message: getUserMessage(error) });
    } finally {
      setIsPasskeyPending(false);
    }
  }

  return {
    form,
    submit,
    isSessionExpired: expiredEmail !== undefined,
    isAccountDeleted,
    isPasskeySupported: passkeys.isSupported(),
    isPasskeyPending,
    signInWithPasskey: () => void signInWithPasskey(),
    openForgotPassword: () =>
      navigation.navigate('ForgotPassword', { email: form.getValues('email') }),
    openInviteEntry: () => navigation.navigate('EnterInvite'),
    openSignUp: () => navigation.navigate('SignUp', { email: form.getValues('email') }),
  };
}
