import { useEffect } from 'react';
import { create } from 'zustand';
import { useSync } from '../../../shared/session/hooks';
import { PRERENDER_DELAY_MS } from '../../../shared/ui';
import type { FeedPost } from '../domain/feed';
import type { PostForm } from '../domain/postForm';

interface ComposedPost {
  id: string;
  projectId: string;
  /** How the post will look in the feed. It follows the form whenever the user pauses. */
  row?: FeedPost;
}

const useComposedPostStore = create<{ post?: ComposedPost }>(() => ({}));

/** The post that the user is writing in this project, unless its id is `postedId`. */
export function useComposedPost(projectId: string, postedId: string): ComposedPost | undefined {
  return useComposedPostStore(({ post }) =>
    post?.projectId === projectId && post.id !== postedId ? post : undefined,
  );
}

/** Whether the user is writing a post. Without `isEnabled` it is false and causes no render. */
export function useIsComposing({ isEnabled }: { isEnabled: boolean }): boolean {
  return useComposedPostStore(({ post }) => isEnabled && post !== undefined);
}

/** Publishes the form to `useComposedPost` while the caller is mounted. */
export function useComposedPostPublisher(projectId: string, id: string, form: PostForm): void {
  const { userId } = useSync();
  const { text, attachments, roomId, categoryId, visibility } = form;
  useEffect(() => {
    useComposedPostStore.setState({ post: { id, projectId } });
    return () => useComposedPostStore.setState({ post: undefined });
  }, [id, projectId]);
  useEffect(() => {
    const row: FeedPost = {
      id,
      projectId,
      authorId: userId,
      createdAt: new Date().toISOString(),
      editedAt: null,
      text,
      roomId,
      categoryId,
      visibility,
      mediaIds: attachments.map(({ mediaId }) => mediaId),
      draftAttachments: attachments,
      mentionedUserIds: [],
      commentCount: 0,
      pending: { state: 'waiting', operationId: id },
    };
    const publishRow = () => useComposedPostStore.setState({ post: { id, projectId, row } });
    const timer = setTimeout(publishRow, PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [projectId, id, userId, text, attachments, roomId, categoryId, visibility]);
}
