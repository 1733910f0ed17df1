import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Schemas } from '../../../shared/api/types';
import { useFailedOperation } from '../../../shared/items/useFailedOperation';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import type { CommentRow } from '../../../shared/sync/collections';
import type { Draft } from '../../../shared/sync/useDraft';
import { withErrorToast } from '../../../shared/ui';
import {
  createUploadChanges,
  findHiddenFilesWarning,
  useAttachmentEditor,
} from '../../attachments';
import { confirmDiscarding, confirmSendingToEveryone } from '../../projects';
import {
  createMessageContent,
  createMessageDraft,
  diffMessageContent,
  EMPTY_MESSAGE,
  hasContent,
  type MessageDraft,
} from '../domain/message';
import type { CommentDraft } from './useCommentDraft';
import { useMentionInput } from './useMentionInput';
import type { Thread } from './useThread';

const textSchema = createTextSchema(limits.commentTextLength);

export interface CommentComposerOptions {
  thread: Thread;
  /** The comment to change. Without it the composer writes a new one. */
  editedComment?: CommentRow;
  /** Called after the comment is queued, or its edit is cancelled. */
  onFinish: () => void;
}

/** Starts from a refused edit of the comment, if there is one, with the values that it was based on. */
function createEditDraft(
  comment: CommentRow,
  refusedEdit: Schemas['UpdateComment'] = {},
): CommentDraft {
  const { base, ...fields } = refusedEdit;
  return {
    ...createMessageDraft({ ...comment, ...fields }),
    isWrittenForTeam: base?.visibility === 'team',
    baseMediaIds: fields.mediaIds && base?.mediaIds,
  };
}

export function useCommentComposer(
  { thread: { project, parentType, parent }, editedComment, onFinish }: CommentComposerOptions,
  draft: Draft<CommentDraft>,
) {
  const sync = useSync();
  const failedOperation = useFailedOperation(editedComment?.id ?? '');
  const refusedEdit =
    failedOperation?.change.type === 'comment.update' ? failedOperation.change.body : undefined;
  const [message, setMessage] = useState<CommentDraft>(
    draft.initialValue ??
      (editedComment ? createEditDraft(editedComment, refusedEdit) : EMPTY_MESSAGE),
  );
  const baseMediaIds = message.baseMediaIds ?? editedComment?.mediaIds;
  const isWidened =
    hasContent(message) && message.isWrittenForTeam === true && parent.visibility === 'everyone';

  function updateMessage(fields: Partial<MessageDraft>) {
    const isWrittenForTeam = parent.visibility === 'team' || isWidened;
    const nextMessage = { ...message, ...fields, isWrittenForTeam, baseMediaIds };
    setMessage(nextMessage);
    withErrorToast(() =>
      hasContent(nextMessage) ? draft.saveDraft(nextMessage) : draft.clearDraft(),
    )();
  }

  const attachmentEditor = useAttachmentEditor({
    project,
    attachments: message.attachments,
    onChange: attachments => updateMessage({ attachments }),
  });
  const mentionInput = useMentionInput({
    members: project.members,
    visibility: parent.visibility,
    value: message,
    onChange: updateMessage,
  });
  const hiddenFilesWarning = findHiddenFilesWarning(attachmentEditor, {
    visibility: parent.visibility,
    hasText: message.text.trim() !== '',
  });
  const error = textSchema.safeParse(message.text).error?.issues[0]?.message;
  const submittedMessage = editedComment
    ? message
    : { ...message, attachments: attachmentEditor.availableAttachments };

  function createChanges(): Change[] {
    const projectId = project.id;
    const { visibility } = parent;
    const content = createMessageContent(submittedMessage, project.members, visibility);
    if (!editedComment) {
      const body = { ...content, parentType, parentId: parent.id, base: { visibility } };
      return [{ type: 'comment.create', projectId, rowId: generateUuid(), body }];
    }
    const seenContent = { ...editedComment, mediaIds: baseMediaIds ?? [] };
    const changes = diffMessageContent(seenContent, content);
    if (Object.keys(changes).length === 0) return [];
    const { text, mediaIds } = seenContent;
    const body = { ...changes, base: { visibility, text, mediaIds } };
    return [{ type: 'comment.update', projectId, rowId: editedComment.id, body }];
  }

  async function submit() {
    if (isWidened && !(await confirmSendingToEveryone(project))) return;
    // The field empties at once, so that a second tap sends nothing. The stored draft stays until
    // the outbox has the comment.
    setMessage(EMPTY_MESSAGE);
    try {
      const changes = [...createUploadChanges(project.id, message.attachments), ...createChanges()];
      await (failedOperation && refusedEdit
        ? sync.replaceOperation(failedOperation.id, ...changes)
        : sync.enqueue(...changes));
    } catch (enqueueError) {
      setMessage(message);
      throw enqueueError;
    }
    await draft.clearDraft();
    onFinish();
  }

  async function cancelEdit() {
    const isConfirmed =
      createChanges().length === 0 ||
      (await confirmDiscarding('your changes', 'The comment will stay as it was.'));
    if (!isConfirmed) return;
    await draft.clearDraft();
    await attachmentEditor.deleteLocalFiles();
    onFinish();
  }

  return {
    ...mentionInput,
    attachmentEditor,
    error,
    isWidened,
    hiddenFilesWarning,
    isEmpty: !hasContent(message),
    isSubmittable:
      hasContent(submittedMessage) &&
      !error &&
      !attachmentEditor.limitError &&
      !hiddenFilesWarning?.isBlocking,
    submit: withErrorToast(submit),
    cancelEdit: withErrorToast(cancelEdit),
  };
}
