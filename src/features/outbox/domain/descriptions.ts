import { formatCount } from '../../../shared/format/text';
import { getHandler, type Change } from '../../../shared/sync/changes';
import { getDefinition } from '../../../shared/sync/collectionDefinitions';
import type { Collection, Rows } from '../../../shared/sync/collections';
import { getLocalFile, type Operation } from '../../../shared/sync/operations';

export function getChangeTitle(change: Change): string {
  return getHandler(change).getTitle(change.body);
}

/** Returns everything that the user typed for the change, or an empty string. */
export function getTypedText(change: Change): string {
  return (getHandler(change).listTypedTexts?.(change.body) ?? []).filter(Boolean).join('\n\n');
}

/** Returns the text that identifies a change: what was typed, or else the name of its row. */
export function getChangeSummary(change: Change, row: Rows[Collection] | undefined): string {
  const rowTitle = row && getDefinition(getHandler(change).collection).getTitle(row);
  return getTypedText(change) || (getLocalFile(change)?.name ?? rowTitle ?? '');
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
