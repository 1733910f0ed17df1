import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import { Button, EmptyState, Footer, Header, Screen, Text } from '../../../shared/ui';
import { FindField } from '../../../shared/ui/FindField';
import { ActionRow } from '../components/ActionRow';
import { createDraftMarker } from '../components/pinMarkers';
import { SheetCanvas } from '../components/SheetCanvas';
import { SheetGrid } from '../components/SheetGrid';
import { usePinPickerScreen } from '../hooks/usePinPickerScreen';

/** Chooses a sheet and a point on it, for a task or a photo. */
export function PinPickerScreen(props: ScreenProps<'PinPicker'>) {
  const picker = usePinPickerScreen(props);
  const { planSheet } = picker;
  const cancelButton = (
    <Button label="Cancel" variant="quiet" size="compact" onPress={picker.cancel} />
  );
  if (!picker.isLoaded) return <Screen>{null}</Screen>;
  if (!planSheet) {
    return (
      <Screen>
        <Header title="Choose a sheet" leading={cancelButton} />
        <FindField
          label="Find a sheet"
          value={picker.query}
          className="mx-4"
          onChange={picker.setQuery}
        />
        {picker.rows.length > 0 ? (
          <SheetGrid
            rows={picker.rows}
            columnCount={picker.columnCount}
            onOpenSheet={picker.chooseSheet}
          />
        ) : (
          <EmptyState
            illustration="search"
            title="No sheet matches"
            message="Try a sheet number or a title."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={formatSheetName(planSheet.sheet)} leading={cancelButton} />
      <View className="flex-1 border-t border-border bg-muted">
        <SheetCanvas
          key={planSheet.sheet.id}
          {...planSheet}
          markers={[createDraftMarker(picker.point)]}
          initialFocus={picker.savedPoint}
          onTap={picker.movePin}
        />
      </View>
      <Footer>
        <Text variant="secondary" weight="medium" maxFontSizeMultiplier={1.4} className="pb-1">
          Tap the sheet to move the pin.
        </Text>
        <ActionRow
          actions={[
            picker.hasOtherSheets && {
              label: 'Other sheet',
              icon: LayoutGrid,
              onPress: picker.showGrid,
            },
            { label: 'Pin here', icon: MapPin, variant: 'primary', onPress: picker.save },
          ]}
        />
      </Footer>
    </Screen>
  );
}
