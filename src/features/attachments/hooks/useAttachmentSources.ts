import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import type { AttachmentEditor } from './useAttachmentEditor';

/** Returns the ways to add a file, and the props of the `ProjectFileSheet` that one of them opens. */
export function useAttachmentSources(editor: AttachmentEditor) {
  const [isVisible, setIsVisible] = useState(false);
  return {
    sources: [
      { label: 'Camera', icon: Camera, onPress: editor.addCameraPhotos },
      { label: 'Library', icon: ImageIcon, onPress: editor.addLibraryPhotos },
      { label: 'File', icon: Paperclip, onPress: editor.addDocuments },
      { label: 'From Docs', icon: FolderOpen, onPress: () => setIsVisible(true) },
    ],
    fileSheetProps: { editor, isVisible, onClose: () => setIsVisible(false) },
  };
}
