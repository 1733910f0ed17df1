import type { ItemLookup } from '../../../shared/items/useItem';
import { Button, Footer } from '../../../shared/ui';
import { useUnsentComment } from '../hooks/useUnsentComment';

/** Offers to move the comment draft of a deleted post or task to the post draft. */
export function UnsentCommentFooter({ lookup }: { lookup: ItemLookup }) {
  const { hasUnsentComment, convertCommentToPost } = useUnsentComment(
    lookup.projectId,
    lookup.itemId,
  );
  if (!hasUnsentComment) return null;
  return (
    <Footer>
      <Button label="Turn my comment into a post" onPress={convertCommentToPost} />
    </Footer>
  );
}
