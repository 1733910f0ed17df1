import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { CardGroup, IconButton, ListRow } from '../../../shared/ui';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';

/** The files in an editor. */
export function AttachmentTray({ editor }: { editor: AttachmentEditor }) {
  if (editor.attachments.length === 0) return null;
  return (
    <View className="mt-3">
      <CardGroup>
        {editor.attachments.map(({ mediaId, file }) => (
          <ListRow
            key={mediaId}
            title={file?.name ?? 'File'}
            trailing={
              <IconButton
                icon={X}
                label="Remove"
                onPress={() => editor.removeAttachment(mediaId)}
              />
            }
          />
        ))}
      </CardGroup>
    </View>
  );
}
