import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { unwrapReply } from '../../../shared/api/client';
import { hasStatus } from '../../../shared/api/errors';
import { passwordSchema } from '../../../shared/api/fields';
import { useSessionManager } from '../../../shared/session/hooks';
import { createSubmitHandler, showToast } from '../../../shared/ui';

const resetPasswordSchema = z.object({ password: passwordSchema });

export function useResetPasswordScreen(token: string) {
  const sessionManager = useSessionManager();
  const { publicApi } = sessionManager;
  const signedInEmail = useStore(sessionManager.store, state =>
    state.status === 'signedIn' ? state.user.email : undefined,
  );
  const [email, setEmail] = useState<string>();
  const [expiredToken, setExpiredToken] = useState<string>();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { password: '' },
  });

  // The form does not wait for this check. Any other failure is reported when it is submitted.
  useEffect(() => {
    unwrapReply(publicApi.POST('/auth/reset-password/check', { body: { token } })).then(
      account => setEmail(account.email),
      (error: unknown) => {
        if (hasStatus(error, 410)) setExpiredToken(token);
      },
    );
  }, [publicApi, token]);

  const submit = createSubmitHandler(form, async ({ password }) => {
    try {
      const body = { token, password };
      await sessionManager.signIn(
        await unwrapReply(publicApi.POST('/auth/reset-password', { body })),
      );
      showToast('Password changed');
    } catch (error) {
      if (!hasStatus(error, 410)) throw error;
      setExpiredToken(token);
    }
  });

  return {
    form,
    submit,
    email,
    isExpired: expiredToken === token,
    /** The account on this phone, when the link belongs to another one. */
    replacedEmail: email && signedInEmail !== email ? signedInEmail : undefined,
  };
}
