import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Visibility } from '../../../shared/api/types';
import type { LocalFile } from '../../../shared/ports/fileStore';
import type { Change } from '../../../shared/sync/changes';

export const batchDetailsSchema = z.object({
  text: createTextSchema(limits.postTextLength),
  roomId: z.string().min(1, 'Choose a room.'),
  categoryId: z.string().min(1, 'Choose a category.'),
  visibility: z.custom<Visibility>(),
});

/** What the posts of a batch have in common. An empty id means that nothing is chosen. */
export type BatchDetails = z.infer<typeof batchDetailsSchema>;

export interface BatchPhoto {
  mediaId: string;
  file: LocalFile;
  /** False while `file` is the camera's full-size capture. */
  isRendered: boolean;
  caption?: string;
}

/** The photos that were taken with a project's camera button and are not posted yet. */
export interface PhotoBatch {
  photos: BatchPhoto[];
  details?: BatchDetails;
}

export function countPosts(photoCount: number): number {
  return Math.ceil(photoCount / limits.attachedPhotoCount);
}

/** Returns the uploads and the posts of a batch, in the order of the shots. */
export function createBatchPosts(
  projectId: string,
  photos: BatchPhoto[],
  { text, ...labels }: BatchDetails,
): Change[] {
  return Array.from({ length: countPosts(photos.length) }, (_, postIndex): Change[] => {
    const firstIndex = postIndex * limits.attachedPhotoCount;
    const postPhotos = photos.slice(firstIndex, firstIndex + limits.attachedPhotoCount);
    const uploads = postPhotos.map(({ mediaId, file, caption }): Change => ({
      type: 'media.upload',
      projectId,
      rowId: mediaId,
      body: { ...labels, file, caption, isAttachment: true },
    }));
    const body = { ...labels, text, mediaIds: postPhotos.map(photo => photo.mediaId) };
    return [...uploads, { type: 'post.create', projectId, rowId: generateUuid(), body }];
  }).flat();
}
