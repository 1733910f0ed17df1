export interface ThreadParams {
  /** The comment to which the thread scrolls. */
  commentId?: string;
  /** Opens that comment in the editor. */
  isEditingComment?: boolean;
}

export type PostRoutes = {
  /** With `postId` the screen edits that post. */
  Compose: { projectId: string; postId?: string };
  PostDetail: { projectId: string; postId: string } & ThreadParams;
};
