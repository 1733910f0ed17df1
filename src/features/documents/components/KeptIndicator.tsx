import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { View } from 'react-native';
import type { MediaRow } from '../../../shared/sync/collections';
import { Icon } from '../../../shared/ui';
import { useKeptState } from '../hooks/useKeptState';

/** Marks a kept file, and tells whether its current version has reached the phone. */
export function KeptIndicator({ file }: { file: MediaRow }) {
  const keptState = useKeptState(file);
  if (keptState === 'none') return null;
  const isOnPhone = keptState === 'kept';
  return (
    <View
      accessible
      role="img"
      aria-label={isOnPhone ? 'Kept on this phone' : 'Waiting to download'}
    >
      <Icon
        icon={isOnPhone ? CircleArrowDown : CloudDownload}
        color={isOnPhone ? 'success' : 'mutedText'}
        size={18}
      />
    </View>
  );
}
