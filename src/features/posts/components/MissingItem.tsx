import { Header, LoadingState, Screen } from '../../../shared/ui';
import { AbsentItemState } from '../../projects';
import type { ItemLookup } from '../hooks/useItem';
import { UnsentCommentFooter } from './UnsentCommentFooter';

const titles = { posts: 'Post', tasks: 'Task' };

/** The screen of a post or task that is not on the phone: still loading, unreachable or deleted. */
export function MissingItem({ lookup }: { lookup: ItemLookup }) {
  const { projectId, collection, itemId, isDeleted, error, retry } = lookup;
  return (
    <Screen>
      <Header title={titles[collection]} />
      {isDeleted ? (
        <>
          <AbsentItemState projectId={projectId} />
          <UnsentCommentFooter projectId={projectId} parentId={itemId} />
        </>
      ) : (
        <LoadingState shape="cards" error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
