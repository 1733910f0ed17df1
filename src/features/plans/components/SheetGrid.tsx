import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Sheet } from '../../../shared/api/types';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { Card, List, ListRow, SectionLabel, useListPadding } from '../../../shared/ui';
import type { PlanRow } from '../domain/planRows';
import { SheetCard } from './SheetCard';

interface SheetGridProps {
  rows: PlanRow[];
  columnCount: number;
  header?: ReactElement;
  footer?: ReactElement;
  countOpenPins?: (sheet: Sheet) => number;
  onOpenSheet: (sheet: Sheet) => void;
}

export function SheetGrid({
  rows,
  columnCount,
  header,
  footer,
  countOpenPins,
  onOpenSheet,
}: SheetGridProps) {
  function renderRow(row: PlanRow) {
    if (row.type === 'heading') return <SectionLabel label={row.label} />;
    if (row.type === 'match') {
      const { match, sheet } = row;
      return (
        <Card className="mb-2">
          <ListRow
            icon={TextSearch}
            title={sheet ? formatSheetName(sheet) : `Page ${match.pageNumber}`}
            subtitle={match.excerpt}
            onPress={sheet && (() => onOpenSheet(sheet))}
          />
        </Card>
      );
    }
    return (
      <View className="flex-row gap-3 pb-3">
        {Array.from({ length: columnCount }, (_cell, index) => {
          const cell = row.sheets[index];
          return (
            <View key={index} className="flex-1">
              {cell && (
                <SheetCard
                  {...cell}
                  openPinCount={countOpenPins?.(cell.sheet) ?? 0}
                  onPress={() => onOpenSheet(cell.sheet)}
                />
              )}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <List
      {...usePullToRefresh()}
      shape="cards"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={useListPadding()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
