import type { ReactElement } from 'react';
import type { MediaRow } from '../../../shared/sync/collections';
import { CardSegment, List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { FileRow } from './FileRow';

export interface FileListProps {
  files: MediaRow[];
  refreshProps: { refreshing: boolean; onRefresh: () => void };
  footer: ReactElement;
  onOpen: (file: MediaRow) => void;
  onShowActions: (file: MediaRow) => void;
}

export function FileList({
  files,
  refreshProps,
  footer,
  ...rowProps
}: FileListProps & { project: ProjectView }) {
  return (
    <List
      {...refreshProps}
      shape="rows"
      data={files}
      keyExtractor={file => file.id}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      contentContainerStyle={useListPadding()}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === files.length - 1}>
          <FileRow file={item} {...rowProps} />
        </CardSegment>
      )}
    />
  );
}
