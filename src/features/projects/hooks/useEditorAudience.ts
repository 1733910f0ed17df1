import { useState } from 'react';
import type { Visibility } from '../../../shared/api/types';
import { withErrorToast } from '../../../shared/ui';
import { confirmSendingToEveryone } from '../components/confirmations';
import type { ProjectView } from '../domain/projectView';

/** The audience of a saved item while it is edited. */
export interface SavedAudience {
  /** Its visibility when the edit began. */
  base: Visibility;
  current: Visibility;
  isChangeable: boolean;
  /** Queues a change of the item to team-only. */
  hideItem: () => Promise<unknown>;
}

export type EditorAudience = ReturnType<typeof useEditorAudience>;

/**
 * Resolves who will read an editor's content. That is `chosen`, the form's value, unless someone
 * has changed the item's audience since or the user has become a client.
 */
export function useEditorAudience(project: ProjectView, chosen: Visibility, saved?: SavedAudience) {
  const isClient = project.role === 'client';
  const isOverridden = saved !== undefined && saved.current !== saved.base;
  const [wasHiddenMeanwhile, setWasHiddenMeanwhile] = useState(false);
  if (isOverridden && saved.current === 'team' && !wasHiddenMeanwhile) setWasHiddenMeanwhile(true);

  const allowedChoice = isClient ? 'everyone' : chosen;
  const visibility = isOverridden ? saved.current : allowedChoice;
  const isWidened = visibility === 'everyone' && (chosen === 'team' || wasHiddenMeanwhile);
  return {
    visibility,
    isChangeable: !isOverridden && (saved?.isChangeable ?? !isClient),
    /** True when everyone would read what the user wrote under "Team only". */
    isWidened,
    hideAgain: saved?.isChangeable ? withErrorToast(saved.hideItem) : undefined,
    /** Resolves whether the content may be sent, and asks the user if the audience has widened. */
    confirmAudience: async () => !isWidened || confirmSendingToEveryone(project),
  };
}
