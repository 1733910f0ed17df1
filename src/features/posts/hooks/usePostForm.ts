import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { UserFacingError } from '../../../shared/api/errors';
import { useSync } from '../../../shared/session/hooks';
import type { Change } from '../../../shared/sync/changes';
import { createSubmitHandler, showToast } from '../../../shared/ui';
import {
  createUploadChanges,
  findHiddenFilesWarning,
  useAttachmentEditor,
} from '../../attachments';
import { useMentionInput } from '../../comments';
import { useEditorAudience, type ProjectView, type SavedAudience } from '../../projects';
import { postFormSchema, type PostForm } from '../domain/postForm';

export type PostFormState = ReturnType<typeof usePostForm>;

/** The state that writing and editing a post share. `onChange` receives every edited form. */
export function usePostForm(
  project: ProjectView,
  defaultValues: PostForm,
  onChange?: (values: PostForm) => void,
  savedAudience?: SavedAudience,
) {
  const sync = useSync();
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues });
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control, compute: current => current });

  function updateValues(fields: Partial<PostForm>) {
    for (const name of Object.keys(fields) as (keyof PostForm)[]) form.setValue(name, fields[name]);
    // The length is checked while typing; the other rules wait for the first submission.
    const nextValues = form.getValues();
    const isTooLong = !postFormSchema.shape.text.safeParse(nextValues.text).success;
    if (isSubmitted) void form.trigger();
    else if (isTooLong) void form.trigger('text');
    else form.clearErrors(['text', 'root']);
    onChange?.(nextValues);
  }

  const attachmentEditor = useAttachmentEditor({
    project,
    attachments: values.attachments,
    onChange: attachments => updateValues({ attachments }),
  });
  const audience = useEditorAudience(project, values.visibility, savedAudience);
  const hiddenFilesWarning = findHiddenFilesWarning(attachmentEditor, {
    visibility: audience.visibility,
    hasText: values.text.trim() !== '',
  });
  const mentionInput = useMentionInput({
    members: project.members,
    visibility: audience.visibility,
    value: values,
    onChange: updateValues,
  });

  /** Queues the form's uploads, and then `change`. */
  async function enqueuePost(change: Change, failedOperationId?: string) {
    if (project.archived) {
      throw new UserFacingError(
        `Project "${project.id}" is archived`,
        "This project is archived, so it can't be changed.",
      );
    }
    if (attachmentEditor.limitError) {
      throw new UserFacingError(
        `attachments has ${values.attachments.length} entries, which exceeds a limit`,
        attachmentEditor.limitError,
      );
    }
    const changes = [...createUploadChanges(project.id, values.attachments), change];
    await (failedOperationId
      ? sync.replaceOperation(failedOperationId, ...changes)
      : sync.enqueue(...changes));
  }

  /** Validates the form and calls `save`. A toast points to the labels, which the keyboard can hide. */
  function submitForm(save: (validValues: PostForm) => Promise<void>) {
    if (isSubmitting || hiddenFilesWarning?.isBlocking) return;
    // A Pro can delete the chosen room or category while the editor is open.
    const missingLabels = (['roomId', 'categoryId'] as const).filter(
      name => project.getLabelName(values[name]) === undefined,
    );
    for (const name of missingLabels) form.setValue(name, '');
    if (missingLabels.length > 0) showToast('A post needs a room and a category.');
    createSubmitHandler(form, async validValues => {
      if (await audience.confirmAudience())
        await save({ ...validValues, visibility: audience.visibility });
    })();
  }

  return {
    values,
    errors,
    updateValues,
    audience,
    hiddenFilesWarning,
    attachmentEditor,
    mentionInput,
    enqueuePost,
    submitForm,
  };
}
