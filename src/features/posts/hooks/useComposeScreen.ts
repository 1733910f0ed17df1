import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler } from '../../../shared/ui';
import { createUploadChanges, useAttachmentEditor, type DraftAttachment } from '../../attachments';
import type { ProjectView } from '../../projects';

const postSchema = z
  .object({
    text: createTextSchema(limits.postTextLength),
    roomId: z.string().min(1, 'Choose a room.'),
    categoryId: z.string().min(1, 'Choose a category.'),
    attachments: z.array(z.custom<DraftAttachment>()),
  })
  .refine(post => post.text !== '' || post.attachments.length > 0, {
    path: ['text'],
    error: 'Write something or add a photo.',
  });

export function useComposeScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const form = useForm({
    resolver: zodResolver(postSchema),
    defaultValues: { text: '', roomId: '', categoryId: '', attachments: [] },
  });
  const attachmentEditor = useAttachmentEditor({
    project,
    attachments: useWatch({ control: form.control, name: 'attachments' }),
    onChange: attachments => form.setValue('attachments', attachments),
  });
  const submit = createSubmitHandler(form, async ({ attachments, ...fields }) => {
    const body = { ...fields, mediaIds: attachments.map(attachment => attachment.mediaId) };
    await sync.enqueue(...createUploadChanges(project.id, attachments), {
      type: 'post.create',
      projectId: project.id,
      rowId: generateUuid(),
      body,
    });
    navigation.goBack();
  });
  return { form, attachmentEditor, submit };
}
