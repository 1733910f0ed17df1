import type { Change } from '../sync/changes';

const TEXT_FIELDS = ['text', 'title', 'notes'] as const;

type Texts = Partial<Record<(typeof TEXT_FIELDS)[number], string | null>>;

/** Returns the text of `row` that is newer than the edit `change`, and that the edit would replace. */
export function findOverwrittenText({ body }: Change, row: object): string | undefined {
  const { base = {}, ...edited }: Texts & { base?: Texts } = { ...(body as object) };
  const current: Texts = row;
  const field = TEXT_FIELDS.find(
    name => name in edited && name in base && ![base[name], edited[name]].includes(current[name]),
  );
  return (field && current[field]) || undefined;
}
