import FileText from 'lucide-react-native/icons/file-text';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { MediaRow } from '../../../shared/sync/collections';
import { IconTile } from '../../../shared/ui';

const SIZE_CLASS_NAME = 'h-[52px] w-11 rounded-lg';

/** A file's thumbnail, or the icon of its type. */
export function FileThumbnail({ file }: { file: MediaRow }) {
  if (file.hasThumbnail || file.kind === 'photo') {
    return (
      <MediaImage
        media={file}
        variant="grid"
        className={`border border-border ${SIZE_CLASS_NAME}`}
      />
    );
  }
  return <IconTile icon={FileText} tone="info" className={SIZE_CLASS_NAME} />;
}
