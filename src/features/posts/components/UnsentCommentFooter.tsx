import { Button, Footer } from '../../../shared/ui';
import { useUnsentComment } from '../hooks/useUnsentComment';

interface UnsentCommentFooterProps {
  projectId: string;
  parentId: string;
}

/** Offers to move the comment draft of a deleted post or task to the post draft. */
export function UnsentCommentFooter({ projectId, parentId }: UnsentCommentFooterProps) {
  const { hasUnsentComment, convertCommentToPost } = useUnsentComment(projectId, parentId);
  if (!hasUnsentComment) return null;
  return (
    <Footer>
      <Button label="Turn my comment into a post" onPress={convertCommentToPost} />
    </Footer>
  );
}
