import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, IconButton } from '../../../shared/ui';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';
import { useAttachmentSources } from '../hooks/useAttachmentSources';
import { ProjectFileSheet } from './ProjectFileSheet';

/** One button that opens the choices of `AttachmentButtons`, for an editor with little space. */
export function AttachmentMenu({ editor }: { editor: AttachmentEditor }) {
  const { sources, fileSheetProps } = useAttachmentSources(editor);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <IconButton
        icon={Paperclip}
        label="Attach"
        color="mutedText"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        title="Attach"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={sources}
      />
      <ProjectFileSheet {...fileSheetProps} />
    </View>
  );
}
