import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Label, Member, Post, Schemas, Visibility } from '../../../shared/api/types';
import { pickChangedFields } from '../../../shared/sync/diffFields';
import type { DraftAttachment } from '../../attachments';
import {
  createMessageContent,
  createMessageDraft,
  diffMessageContent,
  EMPTY_MESSAGE,
  hasContent,
} from '../../comments';

export const POST_DRAFT_NAME = 'post';

export const postFormSchema = z
  .object({
    text: createTextSchema(limits.postTextLength),
    attachments: z.array(z.custom<DraftAttachment>()),
    pickedUserIds: z.array(z.string()),
    roomId: z.string().min(1, 'Choose a room.'),
    categoryId: z.string().min(1, 'Choose a category.'),
    visibility: z.custom<Visibility>(),
    notifiesClients: z.boolean().optional(),
  })
  .refine(hasContent, { path: ['text'], error: 'Write something or add a photo.' });

/** The values of Compose, and the stored draft. An empty id means that nothing is chosen. */
export type PostForm = z.infer<typeof postFormSchema>;

export const EMPTY_POST_FORM: PostForm = {
  ...EMPTY_MESSAGE,
  roomId: '',
  categoryId: '',
  visibility: 'everyone',
};

interface LabelSources {
  draftId: string | undefined;
  filteredIds: string[];
  lastUsedId: string | undefined;
}

/** Prefers the draft's label, then the filter's, then the last used one. Deleted ones are skipped. */
export function preselectLabel(
  labels: Label[],
  { draftId, filteredIds, lastUsedId }: LabelSources,
): string {
  const filteredId = filteredIds.find(id => id === lastUsedId) ?? filteredIds[0];
  return [draftId, filteredId, lastUsedId].find(id => labels.some(label => label.id === id)) ?? '';
}

/** Returns the label for a post that is about the job as a whole. */
export function getGeneralLabelId(labels: Label[]): string | undefined {
  return (labels.find(({ name }) => name.toLowerCase() === 'general') ?? labels[0])?.id;
}

export function createPostForm(post: Post): PostForm {
  const { roomId, categoryId, visibility } = post;
  return { ...createMessageDraft(post), roomId, categoryId, visibility };
}

export function createPostBody(form: PostForm, members: Member[]) {
  const { roomId, categoryId, visibility } = form;
  return { ...createMessageContent(form, members, visibility), roomId, categoryId, visibility };
}

/** Returns only the fields that differ from `baseForm`, so that the last write wins per field. */
export function diffPost(
  baseForm: PostForm,
  form: PostForm,
  members: Member[],
): Schemas['UpdatePost'] {
  const { roomId, categoryId, visibility } = form;
  return {
    ...diffMessageContent(createPostBody(baseForm, members), createPostBody(form, members)),
    ...(roomId !== baseForm.roomId && { roomId }),
    ...(categoryId !== baseForm.categoryId && { categoryId }),
    ...(visibility !== baseForm.visibility && { visibility }),
  };
}

/** Returns what the author of `changes` saw. */
export function createPostBase(baseForm: PostForm, changes: object): Schemas['MessageBase'] {
  const { text, attachments, visibility } = baseForm;
  const mediaIds = attachments.map(attachment => attachment.mediaId);
  return { ...pickChangedFields({ text, mediaIds }, changes), visibility };
}

export interface DraftAddition {
  text: string;
  attachments: DraftAttachment[];
  /** `team` keeps content from a team-only item away from clients. */
  visibility?: Visibility;
}

export function appendToForm(form: PostForm, addition: DraftAddition): PostForm {
  const attachedIds = form.attachments.map(attachment => attachment.mediaId);
  return {
    ...form,
    text: [form.text.trim(), addition.text.trim()].filter(Boolean).join('\n\n'),
    attachments: [
      ...form.attachments,
      ...addition.attachments.filter(({ mediaId }) => !attachedIds.includes(mediaId)),
    ],
    visibility: addition.visibility === 'team' ? 'team' : form.visibility,
  };
}
