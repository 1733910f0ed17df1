import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';

const projectSchema = z.object({
  name: createTextSchema(limits.projectNameLength).min(1, 'Give the project a name.'),
  siteLabel: createTextSchema(limits.siteLabelLength),
});

export function useNewProjectScreen() {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const form = useForm({
    resolver: zodResolver(projectSchema),
    defaultValues: { name: '', siteLabel: '' },
  });
  const submit = createSubmitHandler(form, async values => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const project = await unwrapReply(api.POST('/projects', { body: { ...values, timeZone } }));
    void puller.pullProjectList();
    navigation.replace('Project', { projectId: project.id });
  });
  return { form, submit };
}
