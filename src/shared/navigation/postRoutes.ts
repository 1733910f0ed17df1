export type PostRoutes = {
  /** With `postId` the screen edits that post. */
  Compose: { projectId: string; postId?: string };
  PostDetail: { projectId: string; postId: string };
};
