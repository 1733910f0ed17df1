import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Image, View } from 'react-native';
import type { Media, Pin, Sheet } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSheetThumbnail } from '../../../shared/sheets/useSheetImages';
import { Card, IconTile, ListRow } from '../../../shared/ui';
import { formatSpotDetail, formatSpotLabel } from '../domain/spots';
import { useSpot } from '../hooks/usePlans';
import { PinMarker } from './PinMarker';

const PREVIEW_SIZE = { width: 88, height: 66 };
/** The width at which the whole sheet is drawn behind the preview. */
const SHEET_WIDTH = 380;

function SpotPreview({ plan, sheet, pin }: { plan: Media; sheet: Sheet; pin: Pin }) {
  const { uri } = useSheetThumbnail(plan, sheet);
  const height = (SHEET_WIDTH * sheet.height) / sheet.width;
  const left = PREVIEW_SIZE.width / 2 - pin.x * SHEET_WIDTH;
  const top = PREVIEW_SIZE.height / 2 - pin.y * height;
  return (
    <View
      aria-hidden
      className="-ml-1.5 items-center justify-center overflow-hidden rounded-lg border border-border bg-white"
      style={PREVIEW_SIZE}
    >
      {uri && (
        <Image
          source={{ uri }}
          style={{ position: 'absolute', left, top, width: SHEET_WIDTH, height }}
        />
      )}
      <PinMarker kind="selected" size={18} />
    </View>
  );
}

interface SpotCardProps {
  item: { id: string; projectId: string; pin: Pin | null };
  className?: string;
}

/** Shows where a task or photo is pinned, and opens that sheet. It draws nothing without a pin. */
export function SpotCard({ item: { id, projectId, pin }, className }: SpotCardProps) {
  const navigation = useAppNavigation();
  const spot = useSpot(projectId, pin);
  if (!pin || !spot) return null;
  const { mediaId, sheetId } = pin;
  return (
    <Card className={className}>
      <ListRow
        title={formatSpotLabel(spot)}
        subtitle={formatSpotDetail(spot)}
        leading={
          spot.sheet ? (
            <SpotPreview plan={spot.plan} sheet={spot.sheet} pin={pin} />
          ) : (
            <IconTile icon={MapPinOff} tone="neutral" />
          )
        }
        onPress={
          spot.sheet &&
          (() => navigation.push('Sheet', { projectId, mediaId, sheetId, focusedItemId: id }))
        }
      />
    </Card>
  );
}
