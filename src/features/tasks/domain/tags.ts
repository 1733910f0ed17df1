import { countCodePoints } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Task } from '../../../shared/api/types';
import { foldCase } from '../../../shared/format/typedText';

const SUGGESTION_COUNT = 6;

/** Appends the comma-separated tags of `text` that `tags` does not contain yet. */
export function appendTags(tags: string[], text: string): string[] {
  const result = [...tags];
  for (const tag of text.split(',').map(part => part.trim())) {
    const isKnown = result.some(other => foldCase(other) === foldCase(tag));
    if (tag !== '' && !isKnown) result.push(tag);
  }
  return result;
}

/** Returns the message for a tag list that exceeds a limit. */
export function findTagError(tags: string[]): string | undefined {
  if (tags.length > limits.tagCount) return `A task can have up to ${limits.tagCount} tags.`;
  if (tags.some(tag => countCodePoints(tag) > limits.tagLength))
    return `A tag can have up to ${limits.tagLength} characters.`;
  return undefined;
}

/** Lists the distinct tags of `tasks`, most used first. */
export function listTags(tasks: Pick<Task, 'tags'>[]): string[] {
  const usages = new Map<string, { name: string; count: number }>();
  for (const name of tasks.flatMap(task => task.tags)) {
    // Rows are newest first, so the oldest spelling is the one that remains.
    usages.set(foldCase(name), {
      name,
      count: (usages.get(foldCase(name))?.count ?? 0) + 1,
    });
  }
  return [...usages.values()]
    .sort((first, second) => second.count - first.count || first.name.localeCompare(second.name))
    .map(usage => usage.name);
}

/** Returns the known tags that contain `text` and are not chosen yet. */
export function suggestTags(knownTags: string[], chosenTags: string[], text: string): string[] {
  const chosenKeys = chosenTags.map(foldCase);
  return knownTags
    .filter(tag => !chosenKeys.includes(foldCase(tag)))
    .filter(tag => foldCase(tag).includes(foldCase(text)))
    .slice(0, SUGGESTION_COUNT);
}
