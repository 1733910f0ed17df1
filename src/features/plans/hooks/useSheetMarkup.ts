import { v4 as generateUuid } from 'uuid';
import { useFileImport } from '../../../shared/files/useFileImport';
import type { Rectangle } from '../../../shared/imaging/geometry';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { formatSheetName, formatSheetNumber } from '../../../shared/sheets/sheetNames';
import { useSheetImages } from '../../../shared/sheets/useSheetImages';
import type { TaskRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast } from '../../../shared/ui';
import { createDraftAttachment, createUploadChanges } from '../../attachments';
import { usePhotoSource } from '../../photos';
import { usePostDraftWriter } from '../../posts';
import { getCrop } from '../domain/crop';
import type { PlanSheet } from '../domain/planRows';

export type SheetMarkup = ReturnType<typeof useSheetMarkup>;

/** Opens the part of a sheet that is on screen in the photo editor, and sends the result. */
export function useSheetMarkup({ plan, sheet }: PlanSheet, getVisibleRectangle: () => Rectangle) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const { files, imageRenderer } = useServices();
  const images = useSheetImages(plan);
  const importFiles = useFileImport();
  const { editPhoto } = usePhotoSource();
  const appendToPostDraft = usePostDraftWriter();
  const { projectId, visibility } = plan;

  async function drawMarkup(): Promise<LocalFile | undefined> {
    const crop = getCrop(getVisibleRectangle(), sheet);
    await images.fetchImage(sheet, 'full');
    const uri = (await files.getUri(images.locateImage(sheet, 'full').path))!;
    const part = await imageRenderer.render({
      uri,
      format: 'jpeg',
      transform: { rotation: 0, crop, maxSide: null },
    });
    const name = `${formatSheetNumber(sheet)} markup.jpg`;
    const [source] = await importFiles([{ uri: part.uri, name, mime: 'image/jpeg' }]);
    return source && editPhoto(source).finally(() => files.remove(source.path));
  }

  function createSender<Parameters extends unknown[]>(
    send: (file: LocalFile, ...parameters: Parameters) => unknown,
  ) {
    return withErrorToast(async (...parameters: Parameters) => {
      const file = await drawMarkup();
      if (file) await send(file, ...parameters);
    });
  }

  return {
    /** A part of a team-only plan is not offered to a task that clients read. */
    canSendToTask: (task: TaskRow) => visibility === 'everyone' || task.visibility === 'team',
    sendToNewPost: createSender(async file => {
      await appendToPostDraft(projectId, {
        text: '',
        attachments: [createDraftAttachment(file)],
        visibility,
      });
      navigation.push('Compose', { projectId });
    }),
    sendToNewTask: createSender(file =>
      navigation.push('TaskEditor', { projectId, markup: { file, visibility } }),
    ),
    sendToTask: createSender(async (file, task: TaskRow) => {
      const attachment = createDraftAttachment(file);
      await sync.enqueue(...createUploadChanges(projectId, [attachment]), {
        type: 'comment.create',
        projectId,
        rowId: generateUuid(),
        body: {
          parentType: 'task',
          parentId: task.id,
          text: `Marked up on ${formatSheetName(sheet)}`,
          mediaIds: [attachment.mediaId],
          base: { visibility: task.visibility },
        },
      });
      showToast('Added to the task', {
        label: 'Open',
        onPress: () => navigation.push('TaskDetail', { projectId, taskId: task.id }),
      });
    }),
  };
}
