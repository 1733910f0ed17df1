import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { phoneSchema, userNameSchema } from '../../../shared/api/fields';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser, useSessionManager, useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { useDiscardConfirmation } from '../../projects';

const editNameSchema = z.object({ name: userNameSchema, phone: phoneSchema });

export function useEditNameScreen() {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const { api } = useSync();
  const { name, phone } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(editNameSchema),
    defaultValues: { name, phone: phone ?? '' },
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const submit = createSubmitHandler(form, async body => {
    await sessionManager.updateUser(await unwrapReply(api.PATCH('/me', { body })));
    allowLeaving();
    navigation.goBack();
  });
  return { form, submit };
}
