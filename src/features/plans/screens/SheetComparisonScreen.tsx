import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatSheetNumber } from '../../../shared/sheets/sheetNames';
import {
  Chip,
  EmptyState,
  ErrorState,
  Footer,
  Header,
  Screen,
  SegmentedRow,
  Text,
  useColors,
} from '../../../shared/ui';
import { ZoomableImage } from '../../../shared/ui/ZoomableImage';
import { MAX_SHEET_SCALE } from '../components/SheetCanvas';
import { SheetGate } from '../components/SheetGate';
import type { PlanSheet } from '../domain/planRows';
import { useSheetComparison } from '../hooks/useSheetComparison';

/** The colours in which the server draws a comparison. */
const legendEntries = [
  ['Removed', 'bg-danger-fill'],
  ['Added', 'bg-primary'],
  ['Unchanged', 'bg-outline'],
];

function Legend() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5 pb-1">
      {legendEntries.map(([label, className]) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={`h-1 w-4 rounded-full ${className}`} />
          <Text variant="secondary" weight="medium" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function SheetComparison(planSheet: PlanSheet) {
  const { sheet } = planSheet;
  const colors = useColors();
  const comparison = useSheetComparison(planSheet);
  const { earlierVersions, earlierVersion, uri, error } = comparison;
  const segments = [
    { value: 'earlier', label: `Version ${earlierVersion}` },
    { value: 'overlay', label: 'Changes' },
    { value: 'later', label: `Version ${sheet.versionNumber}` },
  ] as const;

  function renderImage() {
    if (uri) {
      const { label } = segments.find(segment => segment.value === comparison.view)!;
      return (
        <ZoomableImage
          uri={uri}
          label={`${label} of the sheet`}
          pixelSize={sheet}
          maxScale={MAX_SHEET_SCALE}
        />
      );
    }
    if (comparison.isSheetAbsent) {
      return (
        <EmptyState
          illustration="documents"
          title={`Version ${earlierVersion} doesn't have this sheet`}
          message="Choose another version to compare with."
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={comparison.retry} />;
    return (
      <ActivityIndicator aria-label="Comparing" color={colors.mutedText} style={{ flex: 1 }} />
    );
  }

  return (
    <Screen>
      <Header title={`Compare ${formatSheetNumber(sheet)}`} />
      {earlierVersions.length > 1 && (
        <View className="pb-1">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            {earlierVersions.map(versionNumber => (
              <Chip
                key={versionNumber}
                role="radio"
                label={`Since version ${versionNumber}`}
                isSelected={versionNumber === earlierVersion}
                onPress={() => comparison.setEarlierVersion(versionNumber)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View className="flex-1 border-t border-border bg-muted">{renderImage()}</View>
      <Footer>
        <Legend />
        <SegmentedRow
          segments={[...segments]}
          value={comparison.view}
          onChange={comparison.setView}
        />
      </Footer>
    </Screen>
  );
}

export function SheetComparisonScreen({ route }: ScreenProps<'SheetComparison'>) {
  return (
    <SheetGate params={route.params}>
      {(_project, planSheet) => <SheetComparison {...planSheet} />}
    </SheetGate>
  );
}
