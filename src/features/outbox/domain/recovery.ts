import type { LocalFile } from '../../../shared/ports/fileStore';
import { getLocalFile, type Operation } from '../../../shared/sync/operations';
import { listDiscardedOperations } from '../../../shared/sync/queueEdits';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { getTypedText } from './descriptions';

interface RecoverableContent {
  text: string;
  files: LocalFile[];
}

/** Returns the text and files that a discard of `target` would lose, or undefined for none. */
export function getRecoverableContent(
  operations: Operation[],
  target: Operation,
): RecoverableContent | undefined {
  const group = listDiscardedOperations(operations, target);
  const uploads = listUnsentChanges(operations).flatMap(change =>
    group.includes(change.operation) ? change.uploads : [],
  );
  const text = group
    .map(({ change }) => getTypedText(change))
    .filter(Boolean)
    .join('\n\n');
  const files = [...uploads, ...group].flatMap(({ change }) => getLocalFile(change) ?? []);
  return text || files.length > 0 ? { text, files } : undefined;
}
