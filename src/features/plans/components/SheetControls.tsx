import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { IconButton, Text } from '../../../shared/ui';

const SURFACE_CLASS_NAME = 'rounded-full border border-border bg-card';

interface SheetControlsProps {
  index: number;
  sheetCount: number;
  onIndexChange: (index: number) => void;
  /** Undefined unless the user may correct the sheet's name. */
  onCorrect: (() => void) | undefined;
}

/** Floats over the sheet. The arrows also work while it is zoomed, when a swipe pans it. */
export function SheetControls({ index, sheetCount, onIndexChange, onCorrect }: SheetControlsProps) {
  return (
    <>
      {sheetCount > 1 && (
        <View className={`absolute left-3 top-2 flex-row items-center ${SURFACE_CLASS_NAME}`}>
          <IconButton
            icon={ChevronLeft}
            label="Previous sheet"
            size={18}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text variant="label" maxFontSizeMultiplier={1.4}>{`${index + 1} of ${sheetCount}`}</Text>
          <IconButton
            icon={ChevronRight}
            label="Next sheet"
            size={18}
            isDisabled={index === sheetCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
      {onCorrect && (
        <View className={`absolute right-3 top-2 ${SURFACE_CLASS_NAME}`}>
          <IconButton
            icon={Pencil}
            label="Correct the number or title"
            size={18}
            onPress={onCorrect}
          />
        </View>
      )}
    </>
  );
}
