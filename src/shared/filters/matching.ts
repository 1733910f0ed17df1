export interface FilterField<Row> {
  name: string;
  label: string;
  options: { id: string; name: string }[];
  /** Returns the ids of the options that the row has. */
  getOptionIds(row: Row): (string | null)[];
}

/** The selected option ids by field name. */
export type FilterSelection = Record<string, string[]>;

/** Adds the option to the selection, or removes it if it is selected. */
export function toggleOption(
  selection: FilterSelection,
  fieldName: string,
  id: string,
): FilterSelection {
  const ids = selection[fieldName] ?? [];
  const nextIds = ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
  return { ...selection, [fieldName]: nextIds };
}

/** Orders the ids as in `fields`, and drops those of options that are gone, such as a deleted room. */
export function normalizeSelection<Row>(
  fields: FilterField<Row>[],
  selection: FilterSelection,
): FilterSelection {
  return Object.fromEntries(
    fields.map(({ name, options }) => [
      name,
      options.map(option => option.id).filter(id => selection[name]?.includes(id)),
    ]),
  );
}

/** Keeps the rows that match every field (AND) in at least one selected option (OR). */
export function filterRows<Row>(
  rows: Row[],
  fields: FilterField<Row>[],
  selection: FilterSelection,
): Row[] {
  const activeFields = fields.filter(field => selection[field.name]?.length);
  if (activeFields.length === 0) return rows;
  return rows.filter(row =>
    activeFields.every(field =>
      field.getOptionIds(row).some(id => id !== null && selection[field.name]?.includes(id)),
    ),
  );
}

/** Counts, for each option of `field`, the rows that have it and match the other fields. */
export function countOptionMatches<Row>(
  rows: Row[],
  fields: FilterField<Row>[],
  selection: FilterSelection,
  field: FilterField<Row>,
) {
  const counts = new Map<string | null, number>();
  for (const row of filterRows(rows, fields, { ...selection, [field.name]: [] })) {
    for (const id of field.getOptionIds(row)) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}
