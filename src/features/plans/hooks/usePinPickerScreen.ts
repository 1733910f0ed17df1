import { useEffect, useState } from 'react';
import type { Sheet } from '../../../shared/api/types';
import { splitFileName } from '../../../shared/files/fileNames';
import type { Point } from '../../../shared/imaging/geometry';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { matchesSheet } from '../../../shared/sheets/sheetNames';
import { resolvePinRequest, usePlans } from '../../pins';
import { createHeadingRow, createSheetRows } from '../domain/planRows';
import { useColumnCount } from './useColumnCount';
import { useLastSheets, useRememberSheet } from './useLastSheets';

const SHEET_CENTER = { x: 0.5, y: 0.5 };

export function usePinPickerScreen({ navigation, route }: ScreenProps<'PinPicker'>) {
  const { projectId, requestId, pin: savedPin } = route.params;
  const plans = usePlans(projectId);
  const lastSheets = useLastSheets(projectId);
  const columnCount = useColumnCount();
  const [query, setQuery] = useState('');
  /** Null shows the grid. Until the user chooses, the pin's sheet or the last opened one shows. */
  const [chosenSheetId, setChosenSheetId] = useState<string | null>();
  const [placedPoint, setPlacedPoint] = useState<Point>();
  useEffect(() => () => resolvePinRequest(requestId, undefined), [requestId]);

  const planSheets = plans.flatMap(plan => plan.sheetSet!.items.map(sheet => ({ plan, sheet })));
  const preferredIds =
    chosenSheetId === undefined
      ? [savedPin, ...(lastSheets ?? [])].map(address => address?.sheetId)
      : [chosenSheetId];
  const planSheet =
    preferredIds.flatMap(
      sheetId => planSheets.find(({ sheet }) => sheet.id === sheetId) ?? [],
    )[0] ?? (planSheets.length === 1 ? planSheets[0] : undefined);
  const savedPoint =
    savedPin?.sheetId === planSheet?.sheet.id ? (savedPin ?? undefined) : undefined;
  const point = placedPoint ?? savedPoint ?? SHEET_CENTER;
  useRememberSheet(projectId, planSheet?.plan.id ?? '', planSheet?.sheet.id);

  function save() {
    if (!planSheet) return;
    resolvePinRequest(requestId, {
      mediaId: planSheet.plan.id,
      sheetId: planSheet.sheet.id,
      x: point.x,
      y: point.y,
    });
    navigation.goBack();
  }

  return {
    isLoaded: lastSheets !== undefined,
    planSheet,
    hasOtherSheets: planSheets.length > 1,
    savedPoint,
    point,
    columnCount,
    rows: plans.flatMap(plan => {
      const rows = createSheetRows(
        plan,
        plan.sheetSet!.items.filter(sheet => matchesSheet(sheet, query)),
        columnCount,
      );
      return rows.length > 0
        ? [createHeadingRow(splitFileName(plan.fileName).baseName, plan.id), ...rows]
        : [];
    }),
    query,
    setQuery,
    movePin: setPlacedPoint,
    showGrid: () => setChosenSheetId(null),
    chooseSheet: (sheet: Sheet) => {
      setChosenSheetId(sheet.id);
      setPlacedPoint(undefined);
    },
    save,
    cancel: () => navigation.goBack(),
  };
}
