import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { MediaRow } from '../../../shared/sync/collections';
import type { SheetAction } from '../../../shared/ui';
import { usePinPicker, usePlans } from '../../pins';
import type { FileActions } from './useFileActions';

/** The entries of a file's menu that pin a photo, or decide whether a PDF is a plan. */
export function usePlanMenuEntries(
  file: MediaRow,
  { project, update }: FileActions,
): (SheetAction | false)[] {
  const pickPin = usePinPicker(project.id);
  const hasPlans = usePlans(project.id).length > 0;
  if (!project.can('manageItem', { ownerId: file.uploaderId })) return [];
  return [
    file.kind === 'photo' &&
      hasPlans && {
        label: file.pin ? 'Move the pin' : 'Pin on a plan',
        icon: MapPin,
        onPress: () => void pickPin(file.pin).then(pin => pin && update(file, { pin })),
      },
    Boolean(file.pin) && {
      label: 'Remove the pin',
      icon: MapPinOff,
      onPress: () => update(file, { pin: null }),
    },
    file.mime === 'application/pdf' &&
      !file.sheetSet && {
        label: 'Use as a plan',
        detail: 'Opens as sheets that work can be pinned on',
        icon: LayoutGrid,
        onPress: () => update(file, { isPlan: true }),
      },
    Boolean(file.sheetSet) && {
      label: 'Stop using as a plan',
      detail: 'Hides its sheets and pins for everyone',
      icon: FileText,
      onPress: () => update(file, { isPlan: false }),
    },
  ];
}
