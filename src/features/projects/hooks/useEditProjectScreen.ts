import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { projectDetailsSchema } from '../domain/projectDetails';
import type { ProjectView } from '../domain/projectView';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export function useEditProjectScreen({ id, name, siteLabel, timeZone }: ProjectView) {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const form = useForm({
    resolver: zodResolver(projectDetailsSchema),
    defaultValues: { name, siteLabel: siteLabel ?? '', timeZone },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty);

  const submit = createSubmitHandler(form, async details => {
    // Only changed fields are sent, so another Pro's edit to the others holds.
    const body = Object.fromEntries(
      Object.entries(details).filter(([field]) => field in dirtyFields),
    );
    if (isDirty) {
      await unwrapReply(api.PATCH('/projects/{id}', { params: { path: { id } }, body }));
      await puller.handleProjectEvent(id, ['project']);
    }
    allowLeaving();
    navigation.popTo('Project', { projectId: id }, { merge: true });
  });
  return { form, submit };
}
