import type { Visibility } from '../api/types';
import { diffFields, pickChangedFields } from '../sync/diffFields';
import { useDraft, type Draft } from '../sync/useDraft';

/** The changed fields of an edit. `base` holds their earlier values and the item's visibility. */
export type StoredEdit<Values> = Partial<Values> & { base?: Partial<Values> };

export interface EditDraft<Values> extends Draft<Values> {
  /** The values that the author saw when the edit began, which can be before a restart. */
  baseValues: Values;
  /** The refused edit that `initialValue` includes, and that saving replaces. */
  failedOperationId?: string;
}

/**
 * The draft of an edit of a saved item. It stores only the changed fields and their base, so that
 * restoring it keeps what other people have changed since.
 */
export function useEditDraft<Values extends { visibility: Visibility }>(
  projectId: string,
  name: string,
  savedValues: Values,
  failedEdit?: { operationId: string; values: Values },
): EditDraft<Values> {
  const draft = useDraft<StoredEdit<Values>>(projectId, name);
  const { base, ...storedChanges }: StoredEdit<Values> = draft.initialValue ?? {};
  const baseValues = { ...savedValues, ...base };
  return {
    ...draft,
    baseValues,
    failedOperationId: failedEdit?.operationId,
    initialValue: draft.initialValue
      ? { ...(failedEdit?.values ?? baseValues), ...storedChanges }
      : failedEdit?.values,
    saveDraft(values) {
      const changes = diffFields(values, baseValues);
      const { visibility } = baseValues;
      return draft.saveDraft({
        ...changes,
        base: { ...pickChangedFields(baseValues, changes), visibility },
      });
    },
  };
}
