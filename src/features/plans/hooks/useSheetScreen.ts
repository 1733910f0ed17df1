import { useRef, useState } from 'react';
import { getCenter } from '../../../shared/imaging/geometry';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { ZoomableImageHandle } from '../../../shared/ui/ZoomableImage';
import { isPermitted, type ProjectView } from '../../projects';
import { useToday } from '../../tasks';
import { DEFAULT_PIN_FILTER, filterPinnedItems, includeGroup } from '../domain/pinnedItems';
import type { PlanSheet } from '../domain/planRows';
import { useRememberSheet } from './useLastSheets';
import { usePinnedItems } from './usePinnedItems';
import { usePinPlacement } from './usePinPlacement';
import { useSheetMarkup } from './useSheetMarkup';

const WHOLE_SHEET = { x: 0, y: 0, width: 1, height: 1 };

export type SheetScreenState = ReturnType<typeof useSheetScreen>['screen'];

export function useSheetScreen(
  project: ProjectView,
  planSheet: PlanSheet,
  { navigation, route }: ScreenProps<'Sheet'>,
) {
  const { plan, sheet } = planSheet;
  const target = { projectId: project.id, mediaId: plan.id };
  const isCurrentVersion = sheet.versionNumber === plan.versionNumber;
  const sheets = isCurrentVersion ? plan.sheetSet!.items : [sheet];
  const items = usePinnedItems(project.id, plan.id).get(sheet.id) ?? [];
  const focusedItem = items.find(item => item.id === route.params.focusedItemId);
  const [filter, setFilter] = useState(
    includeGroup(DEFAULT_PIN_FILTER, focusedItem?.group ?? 'open'),
  );
  const [selectedId, setSelectedId] = useState(route.params.focusedItemId);
  const visibleItems = filterPinnedItems(items, filter);
  const canvasRef = useRef<ZoomableImageHandle>(null);
  const getVisibleRectangle = () => canvasRef.current?.getVisibleRectangle() ?? WHOLE_SHEET;
  const placement = usePinPlacement(planSheet, group =>
    setFilter(current => includeGroup(current, group)),
  );
  const canReadHistory = isPermitted(
    { userId: useCurrentUser().id, role: project.role },
    'readVersionHistory',
  );
  useRememberSheet(project.id, plan.id, isCurrentVersion ? sheet.id : undefined);

  const showSheet = (sheetId: string) =>
    navigation.setParams({ sheetId, focusedItemId: undefined });

  /** Returns to the grid when it is the previous screen, and opens it otherwise. */
  function showGrid() {
    const previousRoute = navigation.getState().routes.at(-2);
    const { mediaId } = (previousRoute?.params ?? {}) as { mediaId?: string };
    if (previousRoute?.name === 'DocumentViewer' && mediaId === plan.id) navigation.goBack();
    else navigation.push('DocumentViewer', target);
  }

  function openOriginal() {
    const { fileName, sizeBytes } = plan;
    const version = {
      versionNumber: sheet.versionNumber,
      mime: 'application/pdf',
      fileName,
      sizeBytes,
    };
    navigation.push('DocumentViewer', {
      ...target,
      pageNumber: sheet.pageNumber,
      version: isCurrentVersion ? undefined : version,
    });
  }

  const screen = {
    sheets,
    index: sheets.indexOf(sheet),
    isCurrentVersion,
    today: useToday(project.timeZone),
    items,
    visibleItems,
    focusedItem,
    selectedItem: placement.isActive
      ? undefined
      : visibleItems.find(item => item.id === selectedId),
    filter,
    placement,
    markup: useSheetMarkup(planSheet, getVisibleRectangle),
    canPin: isCurrentVersion && !project.archived,
    canCorrect: isCurrentVersion && project.can('correctSheet'),
    canCompare: canReadHistory && (sheet.change === 'changed' || sheet.change === 'same'),
    setFilter,
    toggleSelection: (itemId: string) => setSelectedId(itemId === selectedId ? undefined : itemId),
    startPlacing: () => placement.placePin(getCenter(getVisibleRectangle())),
    showSheet,
    showIndex: (index: number) => sheets[index] !== sheet && showSheet(sheets[index]!.id),
    showGrid,
    openOriginal,
    openComparison: () => navigation.push('SheetComparison', { ...target, sheetId: sheet.id }),
  };
  return { screen, canvasRef };
}
