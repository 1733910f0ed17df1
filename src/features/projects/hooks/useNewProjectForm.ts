import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { labelKinds, type LabelKind } from '../domain/labels';
import { createProject } from '../domain/projectCreation';
import { projectDetailsSchema } from '../domain/projectDetails';
import type { ProjectView } from '../domain/projectView';
import { getPhoneTimeZone } from '../domain/timeZones';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useProjectDefaults } from './useReferenceData';

export interface NewProjectOptions {
  /** The project whose rooms and categories replace the defaults. */
  original: ProjectView | undefined;
  isOriginalLoading: boolean;
  onCreated: (projectId: string) => void;
}

export function useNewProjectForm({ original, onCreated }: NewProjectOptions) {
  const { api, puller } = useSync();
  const defaults = useProjectDefaults();
  // One id per editor, so that a retry after a lost reply cannot create a second project.
  const [id] = useState(() => generateUuid());
  // The server applies its defaults to a list that was not edited.
  const [editedLabels, setEditedLabels] = useState<{ rooms?: string[]; categories?: string[] }>({});
  const copiedLabels = original && {
    rooms: original.rooms.map(room => room.name),
    categories: original.categories.map(category => category.name),
  };
  const baseLabels = copiedLabels ?? defaults.data;
  const form = useForm({
    resolver: zodResolver(projectDetailsSchema),
    defaultValues: { name: '', siteLabel: '', timeZone: getPhoneTimeZone() },
  });
  const { allowLeaving } = useDiscardConfirmation(
    form.formState.isDirty || Object.keys(editedLabels).length > 0,
  );

  const submit = createSubmitHandler(form, async details => {
    await createProject(api, { id, ...details, ...copiedLabels, ...editedLabels });
    void puller.pullProjectList();
    allowLeaving();
    onCreated(id);
  });

  return {
    form,
    submit,
    labelNames: baseLabels && { ...baseLabels, ...editedLabels },
    hasDefaultsError: defaults.isError && !baseLabels,
    setLabelNames: (kind: LabelKind, names: string[]) =>
      setEditedLabels({ ...editedLabels, [labelKinds[kind].field]: names }),
  };
}
