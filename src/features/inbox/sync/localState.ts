import type { StoredState } from '../../../shared/readMarks/storedState';
import { EMPTY_ITEM_SET, type ItemSet } from '../domain/itemSet';

/** The Inbox state that only this phone knows. */
export interface LocalStateValues {
  /** Items marked as read that the cached Inbox does not reflect yet. */
  readSet: ItemSet;
  /** Items that must not alert this phone again. Undefined until the session's first pull. */
  alertedSet?: ItemSet;
  isPermissionPromptDismissed: boolean;
}

export type LocalState = StoredState<LocalStateValues>;

export const INITIAL_LOCAL_STATE: LocalStateValues = {
  readSet: EMPTY_ITEM_SET,
  isPermissionPromptDismissed: false,
};
