import type { ReactNode } from 'react';
import { Header, LoadingState, Screen } from '../../../shared/ui';
import type { ItemLookup } from '../../../shared/items/useItem';
import { AbsentItemState } from './AbsentItemState';

const titles = { posts: 'Post', tasks: 'Task' };

interface MissingItemProps {
  lookup: ItemLookup;
  /** Shown below the deleted state. */
  deletedFooter?: ReactNode;
}

/** The screen of a post or task that is not on the phone: still loading, unreachable or deleted. */
export function MissingItem({ lookup, deletedFooter }: MissingItemProps) {
  const { projectId, collection, isDeleted, error, retry } = lookup;
  return (
    <Screen>
      <Header title={titles[collection]} />
      {isDeleted ? (
        <>
          <AbsentItemState projectId={projectId} />
          {deletedFooter}
        </>
      ) : (
        <LoadingState shape="cards" error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
