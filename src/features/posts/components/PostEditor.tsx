import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '../../../shared/session/hooks';
import { Avatar, FieldError, ScrollScreen } from '../../../shared/ui';
import { AttachmentButtons, AttachmentTray, HiddenFilesNotice } from '../../attachments';
import { MentionPicker, MessageInput } from '../../comments';
import { AudienceBar, LabelPicker, type ProjectView } from '../../projects';
import type { PostFormState } from '../hooks/usePostForm';

/** Without attachments the field is taller, which makes it an easier target. */
const INPUT_HEIGHTS = { alone: 116, withAttachments: 45 };

interface PostEditorProps {
  project: ProjectView;
  state: PostFormState;
  header: ReactNode;
  /** Shown above the text. */
  notice?: ReactNode;
  /** Shown above the room. */
  options?: ReactNode;
}

export function PostEditor({ project, state, header, notice, options }: PostEditorProps) {
  const { values, errors, updateValues, attachmentEditor, mentionInput } = state;
  const user = useCurrentUser();
  const hasAttachments = values.attachments.length > 0;
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <MentionPicker {...mentionInput.pickerProps} />
          <FieldError message={errors.text?.message ?? errors.root?.message} />
          <HiddenFilesNotice warning={state.hiddenFilesWarning} />
          <AudienceBar
            project={project}
            audience={state.audience}
            onChange={visibility => updateValues({ visibility })}
          />
          <AttachmentButtons editor={attachmentEditor} />
        </>
      }
    >
      {notice}
      <View className="flex-row gap-3">
        <View className="pt-1">
          <Avatar person={project.getPerson(user.id)} />
        </View>
        <View className="flex-1">
          <MessageInput
            {...mentionInput.inputProps}
            label="Post text"
            placeholder={
              hasAttachments ? 'Add a note…' : 'Share an update. Type @ to mention someone.'
            }
            variant="heading"
            minHeight={hasAttachments ? INPUT_HEIGHTS.withAttachments : INPUT_HEIGHTS.alone}
          />
        </View>
      </View>
      <AttachmentTray editor={attachmentEditor} />
      {options}
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={values.roomId}
        onChange={roomId => updateValues({ roomId: roomId ?? '' })}
        error={errors.roomId?.message}
      />
      <LabelPicker
        title="Category"
        labels={project.categories}
        value={values.categoryId}
        onChange={categoryId => updateValues({ categoryId: categoryId ?? '' })}
        error={errors.categoryId?.message}
      />
    </ScrollScreen>
  );
}
