import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler, showToast } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';
import { useRestoreProject } from './useRestoreProject';

const deletionSchema = z.object({ name: z.string().trim().min(1, "Type the project's name.") });

export function useDeleteProjectScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const restoreProject = useRestoreProject();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { name: '' } });
  const submit = createSubmitHandler(form, async body => {
    await unwrapReply(api.DELETE('/projects/{id}', { params: { path: { id: project.id } }, body }));
    navigation.popTo('Tabs');
    showToast(`${project.name} deleted`, { label: 'Undo', onPress: () => restoreProject(project) });
    await puller.pullProjectList();
  });
  return { form, submit };
}
