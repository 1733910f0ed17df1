import { diffFields } from './diffFields';
import { useDraft, type Draft } from './useDraft';

/**
 * The draft of an edit of a saved item. It stores only the changed fields, so that restoring it
 * keeps what other people have changed since.
 */
export function useEditDraft<Values extends object>(
  projectId: string,
  name: string,
  savedValues: Values,
): Draft<Values> {
  const draft = useDraft<Partial<Values>>(projectId, name);
  return {
    ...draft,
    initialValue: draft.initialValue && { ...savedValues, ...draft.initialValue },
    saveDraft: values => draft.saveDraft(diffFields(values, savedValues)),
  };
}
