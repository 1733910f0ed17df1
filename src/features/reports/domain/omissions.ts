import { formatCount, formatList } from '../../../shared/format/text';
import type { Operation } from '../../../shared/sync/operations';

const NAMED_ITEM_COUNT = 3;

/** Says that a file which the server generates lacks `changes`, and names the first of their items. */
export function formatUnsentWork(
  changes: Operation[],
  getItemName: (operation: Operation) => string | undefined,
): string | undefined {
  if (changes.length === 0) return undefined;
  const names = [...new Set(changes.flatMap(operation => getItemName(operation) ?? []))];
  const shownNames = names.slice(0, NAMED_ITEM_COUNT).map(name => `“${name}”`);
  const remainingCount = names.length - shownNames.length;
  const list = formatList(
    remainingCount > 0 ? [...shownNames, `${remainingCount} more`] : shownNames,
  );
  const subject = `${formatCount(changes.length, 'change')} on this phone`;
  const predicate = changes.length === 1 ? "hasn't been sent" : "haven't been sent";
  return `${subject} ${predicate} and would be left out${list && `: ${list}`}.`;
}

export function formatTeamOnlyChoice(isIncluded: boolean, teamOnlyCount: number): string {
  if (isIncluded) return 'Every page will say so. Keep this copy from clients.';
  const safety = 'This copy is safe to give to a client.';
  return teamOnlyCount === 0
    ? safety
    : `Leaves out ${formatCount(teamOnlyCount, 'team-only item')}. ${safety}`;
}
