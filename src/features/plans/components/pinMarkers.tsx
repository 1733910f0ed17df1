import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import type { Point } from '../../../shared/imaging/geometry';
import type { ImageMarker } from '../../../shared/ui/ZoomableImage';
import { PinMarker } from '../../pins';
import { formatTaskTitle, isOverdue, statusLabels } from '../../tasks';
import type { PinnedItem } from '../domain/pinnedItems';

const SELECTED_SIZE = 36;

function getAppearance(item: PinnedItem, today: string) {
  if (item.group === 'photos')
    return {
      kind: 'photo',
      icon: Camera,
      label: `Photo, ${item.photo.caption ?? item.photo.fileName}`,
    } as const;
  const { task } = item;
  const isLate = isOverdue(task, today);
  const label = `${formatTaskTitle(task)}, ${isLate ? 'Overdue' : statusLabels[task.status]}`;
  if (item.group === 'done') return { kind: 'done', icon: Check, label } as const;
  return { kind: isLate ? 'overdue' : 'open', number: task.number, label } as const;
}

interface ItemMarkerOptions {
  today: string;
  isSelected: boolean;
  /** Without it, a tap reaches the sheet. */
  onPress: (() => void) | undefined;
}

export function createItemMarker(
  item: PinnedItem,
  { today, isSelected, onPress }: ItemMarkerOptions,
): ImageMarker {
  const { label, ...appearance } = getAppearance(item, today);
  const marker = (
    <PinMarker {...appearance} {...(isSelected && { kind: 'selected', size: SELECTED_SIZE })} />
  );
  const content = onPress ? (
    <Pressable
      role="button"
      aria-label={`Pin: ${label}`}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      {marker}
    </Pressable>
  ) : (
    <View aria-hidden className="opacity-60">
      {marker}
    </View>
  );
  return { id: item.id, x: item.pin.x, y: item.pin.y, content };
}

/** The pin that the user is placing. */
export function createDraftMarker({ x, y }: Point): ImageMarker {
  const content = (
    <View accessible role="img" aria-label="New pin">
      <PinMarker kind="selected" icon={Plus} size={SELECTED_SIZE} />
    </View>
  );
  return { id: 'draft', x, y, content };
}
