import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Draft } from '../../../shared/sync/useDraft';
import { Button, FieldError, IconButton, Text } from '../../../shared/ui';
import { AttachmentMenu, AttachmentTray, HiddenFilesNotice } from '../../attachments';
import { WidenedAudienceNotice } from '../../projects';
import { useCommentComposer, type CommentComposerOptions } from '../hooks/useCommentComposer';
import { useCommentDraft, type CommentDraft } from '../hooks/useCommentDraft';
import { AudienceLine } from './AudienceLine';
import { MentionPicker } from './MentionPicker';
import { MessageInput } from './MessageInput';

const MIN_INPUT_HEIGHT = 44;
/** The share of the window that the input and the tray may each take before they scroll. */
const MAX_WINDOW_FRACTION = 0.17;

function ComposerFields({
  draft,
  ...options
}: CommentComposerOptions & { draft: Draft<CommentDraft> }) {
  const {
    inputProps,
    pickerProps,
    attachmentEditor,
    error,
    isWidened,
    hiddenFilesWarning,
    isEmpty,
    isSubmittable,
    submit,
    cancelEdit,
  } = useCommentComposer(options, draft);
  const { project, parent } = options.thread;
  const isEditing = options.editedComment !== undefined;
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const isTrayVisible = !attachmentEditor.isTrayEmpty && pickerProps.members.length === 0;
  return (
    <View className="gap-2">
      <MentionPicker {...pickerProps} />
      {isEditing && (
        <View className="-my-2 flex-row items-center justify-between">
          <Text variant="secondary" weight="semibold">
            Editing comment
          </Text>
          <Button label="Cancel" variant="link" size="compact" onPress={cancelEdit} />
        </View>
      )}
      {isWidened && <WidenedAudienceNotice project={project} />}
      <HiddenFilesNotice warning={hiddenFilesWarning} />
      {(parent.visibility === 'team' || !isEmpty) && (
        <AudienceLine project={project} visibility={parent.visibility} />
      )}
      {isTrayVisible && (
        <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
          <AttachmentTray editor={attachmentEditor} isCompact />
        </ScrollView>
      )}
      <View className="-ml-2 flex-row items-end gap-1">
        <AttachmentMenu editor={attachmentEditor} />
        <View
          className={`mr-1 flex-1 rounded-[22px] border bg-background px-4 ${error ? 'border-danger' : 'border-border'}`}
        >
          <MessageInput
            {...inputProps}
            label="Comment"
            placeholder="Add a comment…"
            variant="body"
            autoFocus={isEditing}
            minHeight={MIN_INPUT_HEIGHT}
            maxHeight={maxHeight}
          />
        </View>
        <IconButton
          icon={isEditing ? Check : ArrowUp}
          label={isEditing ? 'Save comment' : 'Send comment'}
          color="onPrimary"
          className="bg-primary"
          isDisabled={!isSubmittable}
          onPress={submit}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** The field of a new or an edited comment. Each of them has a draft of its own. */
export function CommentComposer(options: CommentComposerOptions) {
  const { thread, editedComment } = options;
  const draft = useCommentDraft(thread.project.id, editedComment?.id ?? thread.parent.id);
  if (!draft.isLoaded) return <View style={{ height: MIN_INPUT_HEIGHT }} />;
  return <ComposerFields draft={draft} {...options} />;
}
