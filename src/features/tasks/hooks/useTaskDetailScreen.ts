import { useState } from 'react';
import { confirmDeletion } from '../../../shared/items/confirmDeletion';
import { formatPrice } from '../../../shared/money/amounts';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { typeLabels } from '../domain/labels';
import { getCurrentDecision, getTaskPermissions } from '../domain/status';
import { useDecision } from './useDecision';
import { useTaskStatus } from './useTaskStatus';

export function useTaskDetailScreen(project: ProjectView, task: TaskRow) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const { setStatus, completeTask } = useTaskStatus(task);
  const [chosenOptionId, chooseOption] = useState<string>();
  const sendDecision = useDecision(task);
  // An option that someone edits gets a new id, which clears the choice.
  const chosenOption = task.options.find(option => option.id === chosenOptionId);
  const target = { projectId: project.id, rowId: task.id };

  async function approveOption() {
    if (!chosenOption) return;
    const { id: optionId, name, detail, priceCents } = chosenOption;
    const price = typeof priceCents === 'number' && formatPrice(priceCents, project.currency);
    const terms = [price, detail].filter(Boolean).join(' · ');
    const isConfirmed = await requestConfirmation({
      title: `Approve ${name}?`,
      message: `${terms ? `${terms}\n\n` : ''}Your approval is saved with your name and today's date, and stays in the project's record.`,
      confirmLabel: 'Approve',
    });
    if (!isConfirmed) return;
    await sendDecision({ optionId });
    chooseOption(undefined);
  }

  async function reopenTask() {
    const decision = getCurrentDecision(task);
    const isConfirmed =
      !decision ||
      (await requestConfirmation({
        title: 'Reopen this selection?',
        message: `The approval of ${decision.name} stays in the record, and the selection will need a new one. ${decision.decidedBy === sync.userId ? 'The Pros' : project.getPerson(decision.decidedBy).name} will be told.`,
        confirmLabel: 'Reopen selection',
      }));
    if (isConfirmed) setStatus('open');
  }

  async function deleteTask() {
    const typeLabel = typeLabels[task.type];
    const isConfirmed = await confirmDeletion(sync, {
      rowId: task.id,
      title: `Delete this ${typeLabel.toLowerCase()}?`,
      effect: 'It is removed for everyone, with its comments and attachments.',
    });
    if (!isConfirmed) return;
    await sync.enqueue({ ...target, type: 'task.delete', body: null });
    navigation.goBack();
    showToast(`${typeLabel} deleted`);
  }

  return {
    permissions: getTaskPermissions(project, task),
    chosenOption,
    chooseOption,
    setStatus,
    completeTask,
    approveOption: withErrorToast(approveOption),
    reopenTask: withErrorToast(reopenTask),
    deleteTask: withErrorToast(deleteTask),
    openDuplicate: () =>
      navigation.navigate('TaskEditor', { projectId: project.id, originalId: task.id }),
    openEditor: () => navigation.navigate('TaskEditor', { projectId: project.id, taskId: task.id }),
  };
}
