import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import SwatchBook from 'lucide-react-native/icons/swatch-book';

export const stateStyles = {
  waiting: { icon: FilePenLine, tone: 'warning' },
  approved: { icon: BadgeCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'neutral' },
  selection: { icon: SwatchBook, tone: 'selection' },
} as const;
