import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { labelKinds, type LabelKind } from '../domain/labels';
import { createProject } from '../domain/projectCreation';
import { projectDetailsSchema } from '../domain/projectDetails';
import { getPhoneTimeZone } from '../domain/timeZones';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useProjectDefaults } from './useReferenceData';

export function useNewProjectScreen() {
  const navigation = useAppNavigation();
  const { api, puller } = useSync();
  const defaults = useProjectDefaults();
  // One id per editor, so that a retry after a lost reply cannot create a second project.
  const [id] = useState(() => generateUuid());
  // The server applies its defaults to a list that was not edited.
  const [editedLabels, setEditedLabels] = useState<{ rooms?: string[]; categories?: string[] }>({});
  const form = useForm({
    resolver: zodResolver(projectDetailsSchema),
    defaultValues: { name: '', siteLabel: '', timeZone: getPhoneTimeZone() },
  });
  const { allowLeaving } = useDiscardConfirmation(
    form.formState.isDirty || Object.keys(editedLabels).length > 0,
  );

  const submit = createSubmitHandler(form, async details => {
    await createProject(api, { id, ...details, ...editedLabels });
    void puller.pullProjectList();
    allowLeaving();
    navigation.replace('Project', { projectId: id });
  });

  return {
    form,
    submit,
    labelNames: defaults.data && { ...defaults.data, ...editedLabels },
    hasDefaultsError: defaults.isError,
    setLabelNames: (kind: LabelKind, names: string[]) =>
      setEditedLabels({ ...editedLabels, [labelKinds[kind].field]: names }),
  };
}
