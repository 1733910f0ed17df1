import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import { ActionSheet, Button, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { buildPhotoGrid, listPhotoMonths } from '../../domain/photoGrid';
import type { PhotoSelection } from '../../hooks/usePhotoSelection';
import type { FileListProps } from '../FileList';
import { PhotoGrid } from './PhotoGrid';
import { SelectionFooter } from './SelectionFooter';
import { UploadSummary } from './UploadSummary';

interface PhotoBrowserProps extends FileListProps {
  project: ProjectView;
  selection: PhotoSelection;
}

/** The Photos view of Docs: the grid, its month jump, its uploads and its multi-select actions. */
export function PhotoBrowser({ project, files, selection, ...gridProps }: PhotoBrowserProps) {
  const items = useMemo(() => buildPhotoGrid(files), [files]);
  const months = useMemo(() => listPhotoMonths(items), [items]);
  const [isMonthSheetVisible, setIsMonthSheetVisible] = useState(false);
  // A jump mounts the grid anew, because the list has not laid out the rows on the way.
  const [jump, setJump] = useState<{ count: number; itemIndex?: number }>({ count: 0 });
  return (
    <>
      <View className="-mb-2 -mt-1 z-10 min-h-11 flex-row items-center justify-between bg-background px-2.5">
        {months.length > 1 ? (
          <Button
            label="Jump to month"
            icon={CalendarDays}
            variant="link"
            size="compact"
            onPress={() => setIsMonthSheetVisible(true)}
          />
        ) : (
          <Text weight="semibold" maxFontSizeMultiplier={1.4} className="px-2">
            {months[0]?.label}
          </Text>
        )}
        {!selection.selectedIds && (
          <Button label="Select" variant="link" size="compact" onPress={selection.begin} />
        )}
      </View>
      <UploadSummary photos={files} />
      <PhotoGrid
        {...gridProps}
        key={jump.count}
        items={items}
        initialIndex={jump.itemIndex}
        selection={selection}
      />
      {selection.selectedIds && <SelectionFooter project={project} selection={selection} />}
      <ActionSheet
        title="Jump to month"
        isVisible={isMonthSheetVisible}
        onClose={() => setIsMonthSheetVisible(false)}
        actions={months.map(({ label, photoCount, itemIndex }) => ({
          label,
          trailing: (
            <Text variant="secondary" color="mutedText">
              {formatCount(photoCount, 'photo')}
            </Text>
          ),
          onPress: () => setJump({ count: jump.count + 1, itemIndex }),
        }))}
      />
    </>
  );
}
