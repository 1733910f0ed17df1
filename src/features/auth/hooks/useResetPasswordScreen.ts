import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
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
  const [refusedToken, setRefusedToken] = useState<string>();
  const [isOwnAccount, setIsOwnAccount] = useState<boolean>();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { password: '' },
  });

  // The form does not wait for this check. Any other failure is reported when it is submitted.
  const check = useQuery({
    queryKey: ['resetLink', token],
    queryFn: () => unwrapReply(publicApi.POST('/auth/reset-password/check', { body: { token } })),
  });
  const email = check.data?.email;

  const submit = createSubmitHandler(form, async ({ password }) => {
    try {
      const body = { token, password };
      await sessionManager.signIn(
        await unwrapReply(publicApi.POST('/auth/reset-password', { body })),
      );
      showToast('Password changed');
    } catch (error) {
      if (!hasStatus(error, 410)) throw error;
      setRefusedToken(token);
    }
  });

  return {
    form,
    submit,
    email,
    unconfirmedAccount: check.data?.unconfirmedAccount,
    isOwnAccount,
    setIsOwnAccount,
    isExpired: refusedToken === token || hasStatus(check.error, 410),
    /** The account on this phone, when the link belongs to another one. */
    replacedEmail: email && signedInEmail !== email ? signedInEmail : undefined,
  };
}
