import { formatCount } from '../../../shared/format/text';
import { getHandler, type Change } from '../../../shared/sync/changes';
import type { Operation } from '../../../shared/sync/operations';

export function getChangeTitle(change: Change): string {
  return getHandler(change).getTitle(change.body);
}

/** Returns everything that the user typed for the change, or an empty string. */
export function getTypedText(change: Change): string {
  return (getHandler(change).listTypedTexts?.(change.body) ?? []).filter(Boolean).join('\n\n');
}

export function getRejectionMessage(operation: Operation, isProjectLost: boolean) {
  if (!isProjectLost)
    return operation.isDraft
      ? 'You wrote this draft before the project was archived, or before you lost access.'
      : operation.userMessage;
  return `You're no longer a member of ${operation.projectName ?? 'this project'}, or it was deleted. Your text and files are still on this phone.`;
}

/** Says what a discard of `group`, an operation followed by its dependents, loses. */
export function formatDiscardWarning([operation, ...dependents]: Operation[]): string {
  const isNew = operation !== undefined && getHandler(operation.change).effect === 'create';
  return [
    "It will be removed from this phone and won't be sent.",
    dependents.length > 0 &&
      `${formatCount(dependents.length, 'later change')} to it will be discarded too.`,
    operation?.isInDoubt && !isNew && 'If it already got through, it stays.',
  ]
    .filter(Boolean)
    .join(' ');
}
