import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Sheet } from '../../../shared/api/types';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import { Header, IconButton, Screen } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { Pager, type PageState } from '../../../shared/ui/Pager';
import type { ProjectView } from '../../projects';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { PinFilterBar } from '../components/PinFilterBar';
import { createDraftMarker, createItemMarker } from '../components/pinMarkers';
import { PinnedItemCard } from '../components/PinnedItemCard';
import { SheetCanvas } from '../components/SheetCanvas';
import { SheetControls } from '../components/SheetControls';
import { SheetFooter } from '../components/SheetFooter';
import { SheetGate } from '../components/SheetGate';
import type { PlanSheet } from '../domain/planRows';
import { useSheetScreen } from '../hooks/useSheetScreen';

interface SheetViewerProps extends ScreenProps<'Sheet'> {
  project: ProjectView;
  planSheet: PlanSheet;
}

function formatEarlierVersionMessage({ plan, sheet }: PlanSheet): string {
  const reason =
    plan.sheetSet?.status === 'pending' ? 'is being prepared' : "doesn't have this sheet";
  return `This is version ${sheet.versionNumber}. Version ${plan.versionNumber} ${reason}.`;
}

function SheetViewer({ project, planSheet, ...screenProps }: SheetViewerProps) {
  const { plan, sheet } = planSheet;
  const { screen, canvasRef } = useSheetScreen(project, planSheet, screenProps);
  const { placement, selectedItem, today } = screen;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { width, height } = useWindowDimensions();

  function renderPage(pageSheet: Sheet, { isCurrent, onZoomChange }: PageState) {
    if (!isCurrent) return <SheetCanvas key="preview" plan={plan} sheet={pageSheet} isPreview />;
    const markers = screen.visibleItems.map(item =>
      createItemMarker(item, {
        today,
        isSelected: item === selectedItem,
        onPress: placement.isActive ? undefined : () => screen.toggleSelection(item.id),
      }),
    );
    return (
      <SheetCanvas
        ref={canvasRef}
        plan={plan}
        sheet={pageSheet}
        markers={placement.pin ? [...markers, createDraftMarker(placement.pin)] : markers}
        initialFocus={screen.focusedItem?.pin}
        onZoomChange={onZoomChange}
        onTap={placement.isActive ? placement.placePin : undefined}
        onLongPress={screen.canPin ? placement.placePin : undefined}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={formatSheetName(sheet)}
        trailing={
          <>
            <IconButton icon={FileText} label="Open the PDF" onPress={screen.openOriginal} />
            <IconButton icon={LayoutGrid} label="All sheets" onPress={screen.showGrid} />
          </>
        }
      />
      {!screen.isCurrentVersion && (
        <Notice
          icon={History}
          tone="warning"
          message={formatEarlierVersionMessage(planSheet)}
          className="mx-4 mb-2"
        />
      )}
      {/* In landscape the sheet needs the height. */}
      {height > width && (
        <PinFilterBar
          project={project}
          items={screen.items}
          filter={screen.filter}
          onChange={screen.setFilter}
        />
      )}
      <View className="flex-1 border-t border-border bg-muted">
        <Pager
          items={screen.sheets}
          index={screen.index}
          isInitiallyZoomed={screen.focusedItem !== undefined}
          renderPage={renderPage}
          onIndexChange={screen.showIndex}
        />
        <SheetControls
          index={screen.index}
          sheetCount={screen.sheets.length}
          onIndexChange={screen.showIndex}
          onCorrect={screen.canCorrect ? () => setIsCorrecting(true) : undefined}
        />
        {selectedItem && (
          <View
            className="absolute inset-x-4 bottom-4 items-center"
            style={{ pointerEvents: 'box-none' }}
          >
            <PinnedItemCard project={project} item={selectedItem} today={today} />
          </View>
        )}
      </View>
      <SheetFooter project={project} screen={screen} />
      <CorrectionSheet
        {...planSheet}
        isVisible={isCorrecting}
        onClose={() => setIsCorrecting(false)}
        onCorrected={screen.showSheet}
      />
    </Screen>
  );
}

export function SheetScreen(props: ScreenProps<'Sheet'>) {
  return (
    <SheetGate params={props.route.params}>
      {(project, planSheet) => <SheetViewer project={project} planSheet={planSheet} {...props} />}
    </SheetGate>
  );
}
