interface ListVersions {
  /** The list that the author saw. */
  base: string[];
  /** The list that the author saved. */
  edited: string[];
  /** The list that is stored now. */
  current: string[];
}

/** Applies the author's additions and removals to `current`. Others' additions come last. */
export function mergeList({ base, edited, current }: ListVersions): string[] {
  return [
    ...edited.filter(entry => current.includes(entry) || !base.includes(entry)),
    ...current.filter(entry => !base.includes(entry) && !edited.includes(entry)),
  ];
}
