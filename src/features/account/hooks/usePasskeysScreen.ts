import { useMutation, useQuery } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';

export function usePasskeysScreen() {
  const { passkeys } = useServices();
  const { api } = useSync();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.userResource('passkeys'),
    queryFn: () => unwrapReply(api.GET('/me/passkeys')),
  });

  const addition = useMutation({
    async mutationFn() {
      const options = await unwrapReply(api.POST('/me/passkeys/options'));
      const body = await passkeys.createCredential(options);
      if (!body) return;
      await unwrapReply(api.POST('/me/passkeys', { body }));
      await refetch();
    },
  });

  const removePasskey = withErrorToast(async (id: string) => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. Your password still works.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    addition.reset();
    await unwrapReply(api.DELETE('/me/passkeys/{id}', { params: { path: { id } } })).finally(
      () => void refetch(),
    );
    showToast('Passkey removed');
  });

  return {
    items: data?.items,
    error,
    retry: () => void refetch(),
    isSupported: passkeys.isSupported(),
    isAdding: addition.isPending,
    additionMessage: addition.error ? getUserMessage(addition.error) : undefined,
    addPasskey: () => addition.mutate(),
    removePasskey,
  };
}
