import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import Table from 'lucide-react-native/icons/table';
import { MediaImage } from '../../../shared/files/MediaImage';
import type { MediaRow } from '../../../shared/sync/collections';
import { IconTile, type IconComponent, type Tone } from '../../../shared/ui';
import { getFileFormat, type FileFormat } from '../domain/fileFormats';

export const THUMBNAIL_CLASS_NAME = 'h-12 w-10 rounded-lg';

const formatTiles: Record<FileFormat, { icon: IconComponent; tone: Tone }> = {
  pdf: { icon: FileText, tone: 'neutral' },
  spreadsheet: { icon: Table, tone: 'success' },
  wordDocument: { icon: FileText, tone: 'info' },
  presentation: { icon: Presentation, tone: 'warning' },
  other: { icon: File, tone: 'neutral' },
};

export function getFormatTile(fileName: string) {
  return formatTiles[getFileFormat(fileName)];
}

/** A file's thumbnail, or the icon of its type. */
export function FileThumbnail({ file }: { file: MediaRow }) {
  if (file.hasThumbnail || file.kind === 'photo') {
    return (
      <MediaImage
        media={file}
        variant="grid"
        className={`border border-border ${THUMBNAIL_CLASS_NAME}`}
      />
    );
  }
  return <IconTile {...getFormatTile(file.fileName)} className={THUMBNAIL_CLASS_NAME} />;
}
