import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { useServices } from '../../../shared/ports/services';
import { IconButton, showToast, withErrorToast } from '../../../shared/ui';

/** Saves or shares a file that can no longer be sent to its project. */
export function FileActions({ file }: { file: LocalFile }) {
  const { fileSaver, fileSharer } = useServices();
  const saveFile = withErrorToast(async () => {
    const result = await fileSaver.saveFile(file);
    if (result === 'saved') showToast(`Saved ${file.name}`);
    if (result === 'denied') showToast("This file couldn't be saved. Try sharing it instead.");
  });
  const shareFile = withErrorToast(() => fileSharer.shareFile(file));
  return (
    <View className="-mr-2 flex-row">
      <IconButton icon={Download} label={`Save ${file.name}`} size={20} onPress={saveFile} />
      <IconButton icon={Share} label={`Share ${file.name}`} size={20} onPress={shareFile} />
    </View>
  );
}
