import { useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';
import { splitFileName } from '../../../shared/files/fileNames';
import { useDocumentCache } from '../../../shared/files/useDocumentCache';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { usePhotoSource } from '../../photos';
import {
  inheritFromSource,
  isUnsentAttachment,
  listPhotoSources,
  type PhotoSource,
} from '../domain/photoSources';

/** The items that show the viewer's current photo, and the actions that start from it. */
export function usePhotoDetails(row: MediaRow) {
  const { id: mediaId, projectId } = row;
  const navigation = useAppNavigation();
  const sync = useSync();
  const documentCache = useDocumentCache();
  const { editPhoto } = usePhotoSource();
  const { rows: posts } = useCollection(projectId, 'posts');
  const { rows: tasks } = useCollection(projectId, 'tasks');
  const { rows: comments } = useCollection(projectId, 'comments');
  const sources = useMemo(
    () => listPhotoSources(mediaId, { posts, tasks, comments }),
    [mediaId, posts, tasks, comments],
  );
  const photo = inheritFromSource(row, sources[0]);
  const { roomId, categoryId, visibility, caption } = photo;

  async function createEditedCopy(): Promise<LocalFile | undefined> {
    const { fileName, mime, sizeBytes, takenAt } = photo;
    const { baseName, suffix } = splitFileName(fileName);
    const path = await documentCache.fetchContent(photo);
    const name = `${baseName} (edited)${suffix}`;
    return editPhoto({ path, name, mime, sizeBytes, takenAt }, { isCopy: true });
  }

  async function editCopy() {
    const file = await createEditedCopy();
    if (!file) return;
    const rowId = generateUuid();
    const body = {
      file,
      visibility,
      roomId: roomId ?? undefined,
      categoryId: categoryId ?? undefined,
      caption: caption ?? undefined,
    };
    await sync.enqueue({ type: 'media.upload', projectId, rowId, body });
    showToast('Copy saved in Docs', {
      label: 'View',
      onPress: () => navigation.push('Gallery', { projectId, mediaIds: [rowId], initialIndex: 0 }),
    });
  }

  async function makePunchItem() {
    const route = { projectId, type: 'punch' } as const;
    if (!isUnsentAttachment(photo))
      return navigation.push('TaskEditor', { ...route, photo: { mediaId, roomId, visibility } });
    // The task could reach the server first and claim the photo, so it gets a copy.
    const file = await createEditedCopy();
    if (file) navigation.push('TaskEditor', { ...route, markup: { file, visibility } });
  }

  return {
    photo,
    sources,
    editCopy: withErrorToast(editCopy),
    makePunchItem: withErrorToast(makePunchItem),
    openSource: ({ type, item }: PhotoSource) =>
      type === 'post'
        ? navigation.push('PostDetail', { projectId, postId: item.id })
        : navigation.push('TaskDetail', { projectId, taskId: item.id }),
  };
}
