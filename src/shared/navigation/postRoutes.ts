export type PostRoutes = {
  /** With `postId` the screen edits that post. */
  Compose: { projectId: string; postId?: string };
  /** The thread scrolls to `commentId`. */
  PostDetail: { projectId: string; postId: string; commentId?: string };
};
