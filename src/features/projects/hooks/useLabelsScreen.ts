import { useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import type { Label } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { formatLabelUsage, labelKinds, type LabelKind } from '../domain/labels';
import type { ProjectView } from '../domain/projectView';

/** A sheet keeps its subject while it closes, so visibility is held apart from the subject. */
export function useLabelsScreen(project: ProjectView, kind: LabelKind) {
  const { api, puller } = useSync();
  const labels = project[labelKinds[kind].field];
  const [visibleSheet, setVisibleSheet] = useState<'name' | 'reassignment'>();
  const [selectedLabel, setSelectedLabel] = useState<Label>();
  const [usageText, setUsageText] = useState('');
  const getPath = (label: Label) => ({ id: project.id, labelId: label.id });

  async function saveName(name: string) {
    await unwrapReply(
      selectedLabel
        ? api.PATCH('/projects/{id}/labels/{labelId}', {
            params: { path: getPath(selectedLabel) },
            body: { name },
          })
        : api.POST('/projects/{id}/labels', {
            params: { path: { id: project.id } },
            body: { kind, name },
          }),
    );
    await puller.pullProject(project.id, ['project']);
    if (!selectedLabel) showToast(`Added ${name}`);
  }

  async function deleteLabel(label: Label, replacementId?: string) {
    const params = { path: getPath(label), query: { replacementId } };
    await unwrapReply(api.DELETE('/projects/{id}/labels/{labelId}', { params }));
    setVisibleSheet(undefined);
    showToast(`Deleted ${label.name}`);
    await puller.pullProject(project.id);
  }

  async function startDeletion(label: Label) {
    if (labels.length === 1) return showToast(`A project needs at least one ${kind}.`);
    const params = { path: getPath(label) };
    const usage = await unwrapReply(api.GET('/projects/{id}/labels/{labelId}/usage', { params }));
    const description = formatLabelUsage(usage);
    if (description) {
      setSelectedLabel(label);
      setUsageText(description);
      setVisibleSheet('reassignment');
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete ${label.name}?`,
      message: `Nothing uses this ${kind}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteLabel(label);
  }

  return {
    labels,
    selectedLabel,
    otherLabels: labels.filter(label => label.id !== selectedLabel?.id),
    usageText,
    visibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    /** Renames `label`, or adds a label without one. */
    openNameSheet: (label?: Label) => {
      setSelectedLabel(label);
      setVisibleSheet('name');
    },
    saveName,
    startDeletion: withErrorToast(startDeletion),
    deleteLabel,
  };
}
