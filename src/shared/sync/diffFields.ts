/** Returns the fields of `values` whose JSON differs from that of `savedValues`. */
export function diffFields<Values extends object>(
  values: Values,
  savedValues: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedValues[name as keyof Values]),
    ),
  ) as Partial<Values>;
}

export function hasDifferences<Values extends object>(
  values: Values,
  savedValues: Values,
): boolean {
  return Object.keys(diffFields(values, savedValues)).length > 0;
}

/** Returns the fields of `values` that `changes` names, which are the base of those changes. */
export function pickChangedFields<Values extends object>(
  values: Values,
  changes: object,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => name in changes),
  ) as Partial<Values>;
}
