import type { GroupedKind } from '../../database/tables/notifications.js';
import { formatShortDates } from './dateText.js';
import { hasDates } from './taskDates.js';
import type { TaskEntry } from './taskEntries.js';
import { emphasize, type Part } from './segments.js';

const verbs: Record<GroupedKind, string> = {
  assigned: 'assigned you',
  rescheduled: 'moved',
  completed: 'completed',
};

const conjunctionFormat = new Intl.ListFormat('en-US');

function listMoveParts({ task, oldDates, newDates }: TaskEntry): Part[] {
  const title = emphasize(task.title);
  const [oldText, newText] = [formatShortDates(oldDates!), emphasize(formatShortDates(newDates))];
  if (!hasDates(oldDates!)) return [' scheduled ', title, ' for ', newText];
  if (!hasDates(newDates)) return [' took ', title, ` off the schedule (was ${oldText})`];
  return [' moved ', title, ` from ${oldText} to `, newText];
}

/** Returns what follows the actor's name in a notification about `entries`. */
export function listGroupParts(entries: TaskEntry[]): Part[] {
  const [first, ...others] = entries as [TaskEntry, ...TaskEntry[]];
  const isOffer = first.kind === 'assigned' && first.task.type === 'change_order';
  const verb = isOffer ? 'sent you the change order' : verbs[first.kind];
  const firstParts =
    first.kind === 'rescheduled'
      ? listMoveParts(first)
      : [` ${verb} `, emphasize(first.task.title)];
  if (others.length === 0) return firstParts;
  const otherKinds = [...new Set(others.map(entry => entry.kind))];
  const isUniform = otherKinds.every(kind => kind === first.kind);
  const otherPhrases = otherKinds.map(kind => {
    const count = others.filter(entry => entry.kind === kind).length;
    return `${isUniform ? '' : `${verbs[kind]} `}${count} more ${count === 1 ? 'task' : 'tasks'}`;
  });
  const separator = first.kind === 'rescheduled' || !isUniform ? ', and ' : ' and ';
  return [...firstParts, separator, emphasize(conjunctionFormat.format(otherPhrases))];
}
