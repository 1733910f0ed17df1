import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import type { ComponentProps } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import { useSheetImage, useSheetThumbnail } from '../../../shared/sheets/useSheetImages';
import { ErrorState, useColors } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { ZoomableImage } from '../../../shared/ui/ZoomableImage';
import type { PlanSheet } from '../domain/planRows';

/** Enough to read the dimensions on a 42-inch sheet. */
export const MAX_SHEET_SCALE = 12;

type SheetCanvasProps = PlanSheet & Omit<ComponentProps<typeof ZoomableImage>, 'uri' | 'label'>;

/** A zoomable sheet. Its thumbnail shows at once, and a preview never loads the full image. */
export function SheetCanvas({ plan, sheet, ...imageProps }: SheetCanvasProps) {
  const colors = useColors();
  const thumbnail = useSheetThumbnail(plan, sheet);
  const { earlierImage, ...image } = useSheetImage(plan, imageProps.isPreview ? undefined : sheet);
  const uri = image.uri ?? earlierImage?.uri ?? thumbnail.uri;
  if (!uri && image.error)
    return <ErrorState error={image.error} onRetry={() => void image.retry()} />;
  if (!uri)
    return (
      <ActivityIndicator aria-label="Loading sheet" color={colors.mutedText} style={{ flex: 1 }} />
    );

  const isUnchanged =
    sheet.change === 'same' && earlierImage?.versionNumber === sheet.versionNumber - 1;
  return (
    <>
      <ZoomableImage
        uri={uri}
        placeholderUri={earlierImage ? undefined : thumbnail.uri}
        label={`Sheet ${formatSheetName(sheet)}`}
        pixelSize={sheet}
        maxScale={MAX_SHEET_SCALE}
        {...imageProps}
      />
      {image.error && !isUnchanged && (
        <View className="absolute inset-x-3 top-14" style={{ pointerEvents: 'none' }}>
          {earlierImage ? (
            <Notice
              icon={History}
              tone="warning"
              message={`This is version ${earlierImage.versionNumber}, which is out of date. Version ${sheet.versionNumber} downloads once you have a signal.`}
            />
          ) : (
            <Notice
              icon={CloudOff}
              tone="warning"
              message="This is a preview. The sharp sheet downloads once you have a signal."
            />
          )}
        </View>
      )}
    </>
  );
}
