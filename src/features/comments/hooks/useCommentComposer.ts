import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import type { CommentRow } from '../../../shared/sync/collections';
import type { Draft } from '../../../shared/sync/useDraft';
import { withErrorToast } from '../../../shared/ui';
import { createUploadChanges, useAttachmentEditor } from '../../attachments';
import { confirmDiscarding } from '../../projects';
import {
  createMessageContent,
  createMessageDraft,
  diffMessageContent,
  EMPTY_MESSAGE,
  hasContent,
  type MessageDraft,
} from '../domain/message';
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

export function useCommentComposer(
  { thread: { project, parentType, parent }, editedComment, onFinish }: CommentComposerOptions,
  draft: Draft<MessageDraft>,
) {
  const sync = useSync();
  const [message, setMessage] = useState(
    draft.initialValue ?? (editedComment ? createMessageDraft(editedComment) : EMPTY_MESSAGE),
  );

  function updateMessage(fields: Partial<MessageDraft>) {
    const nextMessage = { ...message, ...fields };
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
  const error = textSchema.safeParse(message.text).error?.issues[0]?.message;
  const submittedMessage = editedComment
    ? message
    : { ...message, attachments: attachmentEditor.availableAttachments };

  function createChanges(): Change[] {
    const projectId = project.id;
    const content = createMessageContent(submittedMessage, project.members, parent.visibility);
    if (!editedComment) {
      const body = { ...content, parentType, parentId: parent.id };
      return [{ type: 'comment.create', projectId, rowId: generateUuid(), body }];
    }
    const body = diffMessageContent(editedComment, content);
    if (Object.keys(body).length === 0) return [];
    return [{ type: 'comment.update', projectId, rowId: editedComment.id, body }];
  }

  async function submit() {
    // The field empties at once, so that a second tap sends nothing. The stored draft stays until
    // the outbox has the comment.
    setMessage(EMPTY_MESSAGE);
    try {
      await sync.enqueue(
        ...createUploadChanges(project.id, message.attachments),
        ...createChanges(),
      );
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
    isEmpty: !hasContent(message),
    isSubmittable: hasContent(submittedMessage) && !error && !attachmentEditor.limitError,
    submit: withErrorToast(submit),
    cancelEdit: withErrorToast(cancelEdit),
  };
}
