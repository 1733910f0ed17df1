import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { View } from 'react-native';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import { useIsKept } from '../../../shared/files/useDocumentCache';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon } from '../../../shared/ui';

/** Marks a kept file, and tells whether its current version has reached the phone. */
export function KeptIndicator({ file }: { file: MediaRow }) {
  const isKept = useIsKept(file);
  const { uri } = useMediaFile(isKept ? file : undefined, 'content');
  if (!isKept) return null;
  return (
    <View accessible role="img" aria-label={uri ? 'Kept on this phone' : 'Waiting to download'}>
      <Icon
        icon={uri ? CircleArrowDown : CloudDownload}
        color={uri ? 'success' : 'mutedText'}
        size={18}
      />
    </View>
  );
}
