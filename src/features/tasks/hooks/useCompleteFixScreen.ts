import { useEffect, useEffectEvent, useState } from 'react';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import type { Draft } from '../../../shared/sync/useDraft';
import { showToast, withErrorToast } from '../../../shared/ui';
import { useAttachmentEditor } from '../../attachments';
import { confirmSendingToEveryone, type ProjectView } from '../../projects';
import { createFixChanges, type FixDraft } from '../domain/fixes';

const noteSchema = createTextSchema(limits.commentTextLength);

export function useCompleteFixScreen(project: ProjectView, task: TaskRow, draft: Draft<FixDraft>) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const [fix, setFix] = useState<FixDraft>(
    draft.initialValue ?? { text: '', attachments: [], visibility: task.visibility },
  );
  const [isSaving, setIsSaving] = useState(false);

  function updateFix(fields: Partial<FixDraft>) {
    const visibility = task.visibility === 'team' ? 'team' : fix.visibility;
    const nextFix: FixDraft = { ...fix, ...fields, visibility };
    setFix(nextFix);
    const isEmpty = nextFix.text === '' && nextFix.attachments.length === 0;
    withErrorToast(() => (isEmpty ? draft.clearDraft() : draft.saveDraft(nextFix)))();
  }

  const attachmentEditor = useAttachmentEditor({
    project,
    attachments: fix.attachments,
    onChange: attachments => updateFix({ attachments }),
  });
  const offerCamera = useEffectEvent(() => {
    if (!draft.initialValue) attachmentEditor.addCameraPhotos();
  });
  useEffect(() => offerCamera(), []);

  async function saveFix() {
    const isWidened = fix.visibility === 'team' && task.visibility === 'everyone';
    if (isWidened && !(await confirmSendingToEveryone(project))) return;
    setIsSaving(true);
    try {
      await sync.enqueue(...createFixChanges(task, fix));
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
    navigation.goBack();
    showToast(`Marked “${task.title}” as done`);
    await draft.clearDraft();
  }

  return {
    note: fix.text,
    noteError: noteSchema.safeParse(fix.text).error?.issues[0]?.message,
    attachmentEditor,
    isSaving,
    setNote: (text: string) => updateFix({ text }),
    saveFix: withErrorToast(saveFix),
  };
}
