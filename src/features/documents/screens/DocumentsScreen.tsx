import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import {
  Button,
  Chip,
  EmptyState,
  FilterBar,
  FloatingButton,
  LoadingState,
} from '../../../shared/ui';
import { MultiSelectBar } from '../../../shared/ui/MultiSelectBar';
import type { ProjectView } from '../../projects';
import { FileList } from '../components/FileList';
import { FileSheets } from '../components/FileSheets';
import { PhotoBrowser } from '../components/photoGrid/PhotoBrowser';
import { UploadNotices } from '../components/UploadNotices';
import { UploadSheets } from '../components/UploadSheets';
import { useDocumentsScreen } from '../hooks/useDocumentsScreen';

const views = {
  document: {
    label: 'Files',
    noun: 'file',
    illustration: 'documents',
    emptyTitle: 'No documents yet',
    emptyMessage: "Plans, permits and quotes kept here open on everyone's phone.",
    noMatchTitle: 'No documents match',
  },
  photo: {
    label: 'Photos',
    noun: 'photo',
    illustration: 'camera',
    emptyTitle: 'No photos yet',
    emptyMessage: 'Photos from posts and tasks gather here, day by day.',
    noMatchTitle: 'No photos match',
  },
} as const;

export function DocumentsScreen({ project }: { project: ProjectView }) {
  const screen = useDocumentsScreen(project);
  const { kind, filter, refreshProps, uploadFlow, fileActions, photoSelection } = screen;
  const view = views[kind];
  const isEmpty = filter.rows.length === 0 && !filter.isActive;
  const openSelectedFile = kind === 'photo' ? screen.openPhoto : screen.openFile;
  if (screen.isLoading) {
    return <LoadingState shape="rows" error={screen.error} onRetry={refreshProps.onRefresh} />;
  }

  const recentlyDeletedButton = (
    <Button
      label="Recently deleted"
      icon={Trash2}
      variant="quiet"
      size="compact"
      className="mt-2 self-center"
      onPress={screen.openRecentlyDeleted}
    />
  );

  function renderContent() {
    if (filter.rows.length > 0) {
      const listProps = {
        files: filter.rows,
        refreshProps,
        footer: recentlyDeletedButton,
        onOpen: openSelectedFile,
        onShowActions: fileActions.selectFile,
      };
      return kind === 'photo' ? (
        <PhotoBrowser
          {...listProps}
          key={filter.selectionKey}
          project={project}
          selection={photoSelection}
        />
      ) : (
        <FileList {...listProps} project={project} />
      );
    }
    if (!isEmpty) {
      return (
        <EmptyState
          illustration="search"
          title={view.noMatchTitle}
          message="Try another room or category."
        >
          <Button label="Clear filters" variant="secondary" onPress={filter.clear} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        illustration={view.illustration}
        title={view.emptyTitle}
        message={view.emptyMessage}
      >
        {!project.archived && <Button label="Add files" onPress={uploadFlow.showSources} />}
        {recentlyDeletedButton}
      </EmptyState>
    );
  }

  return (
    <>
      {photoSelection.selectedIds ? (
        <MultiSelectBar
          selectedCount={photoSelection.photos.length}
          prompt="Select photos"
          onEnd={photoSelection.end}
        />
      ) : (
        <FilterBar
          filter={filter}
          title={`Filter ${view.noun}s`}
          submitLabel={`Show ${formatCount(filter.rows.length, view.noun)}`}
        >
          <View role="radiogroup" aria-label="View" className="flex-row gap-2">
            {(['document', 'photo'] as const).map(option => (
              <Chip
                key={option}
                role="radio"
                label={views[option].label}
                isSelected={option === kind}
                onPress={() => screen.setKind(option)}
              />
            ))}
          </View>
        </FilterBar>
      )}
      <UploadNotices flow={uploadFlow} />
      {renderContent()}
      {!project.archived && !isEmpty && !photoSelection.selectedIds && (
        <FloatingButton label="Add files" onPress={uploadFlow.showSources} />
      )}
      <UploadSheets project={project} flow={uploadFlow} />
      <FileSheets actions={fileActions} onOpen={openSelectedFile} />
    </>
  );
}
