import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useServices } from '../../../shared/ports/services';
import { useCurrentUser, useSessionManager, useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import { useDiscardConfirmation } from '../../projects';

const companySchema = z.object({ companyName: createTextSchema(limits.companyNameLength) });

export function useCompanyScreen() {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const { files } = useServices();
  const { api, transport } = useSync();
  const photoSource = usePhotoSource();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { companyName: user.companyName ?? '' },
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const logoChange = useMutation({ mutationFn: (change: () => Promise<void>) => change() });

  async function uploadLogo() {
    const [logo] = await photoSource.pickPhotos(1);
    if (!logo) return;
    await transport
      .upload({ route: '/me/company-logo', path: logo.path, fields: {} })
      .finally(() => files.remove(logo.path));
    await sessionManager.updateUser(await unwrapReply(api.GET('/me')));
  }

  async function deleteLogo() {
    await sessionManager.updateUser(await unwrapReply(api.DELETE('/me/company-logo')));
  }

  return {
    user,
    form,
    isLogoSaving: logoChange.isPending,
    logoError: logoChange.error ? getUserMessage(logoChange.error) : undefined,
    chooseLogo: () => logoChange.mutate(uploadLogo),
    removeLogo: () => logoChange.mutate(deleteLogo),
    submit: createSubmitHandler(form, async body => {
      await sessionManager.updateUser(await unwrapReply(api.PATCH('/me', { body })));
      allowLeaving();
      navigation.goBack();
    }),
  };
}
