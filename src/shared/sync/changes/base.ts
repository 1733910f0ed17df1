import type { Schemas, Task } from '../../api/types';

// The optimistic view resolves `base` by the same rules as the server. See docs/sync.md.

/** Applies an author's additions and removals, from `base` to `edited`, to `current`. */
export function mergeList(current: string[], edited = current, base = current): string[] {
  if (edited === current) return current;
  return [
    ...edited.filter(entry => current.includes(entry) || !base.includes(entry)),
    ...current.filter(entry => !base.includes(entry) && !edited.includes(entry)),
  ];
}

export type StatusBase = Required<
  Pick<Schemas['TaskBase'], 'status' | 'completedBy' | 'decisionId'>
>;

/** Identifies the completion or approval that the author of a status change sees. */
export function createStatusBase({ status, completedBy, decisions }: Task): StatusBase {
  return { status, completedBy, decisionId: decisions.at(-1)?.id ?? null };
}

/** Whether `task` has a completion or an approval that the author of `base` never saw. */
export function hasUnseenCompletion(task: Task, base: Schemas['TaskBase'] = {}): boolean {
  if (!base.status || task.status !== 'done') return false;
  const current = createStatusBase(task);
  const seen = { ...current, ...base };
  return (
    seen.status !== 'done' ||
    seen.completedBy !== current.completedBy ||
    seen.decisionId !== current.decisionId
  );
}

/** An edited option gets a new id, so equal ids mean equal options. */
export function haveOptionsChanged(task: Task, base: Schemas['TaskBase'] = {}): boolean {
  const joinIds = (options: { id: string }[]) => options.map(option => option.id).join();
  return base.options !== undefined && joinIds(base.options) !== joinIds(task.options);
}
