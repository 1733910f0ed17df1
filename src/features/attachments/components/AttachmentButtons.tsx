import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { Button } from '../../../shared/ui';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';

/** The row of buttons that add files to an editor. */
export function AttachmentButtons({ editor }: { editor: AttachmentEditor }) {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Library"
        icon={ImageIcon}
        variant="secondary"
        size="compact"
        className="flex-1"
        onPress={editor.addLibraryPhotos}
      />
      <Button
        label="File"
        icon={Paperclip}
        variant="secondary"
        size="compact"
        className="flex-1"
        onPress={editor.addDocuments}
      />
    </View>
  );
}
