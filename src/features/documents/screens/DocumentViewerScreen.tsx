import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Header, IconButton, LoadingState, Screen } from '../../../shared/ui';
import { AbsentItemState, ProjectGate, type ProjectView } from '../../projects';
import { DocumentContent } from '../components/DocumentContent';
import { EarlierVersionBanner } from '../components/EarlierVersionBanner';
import { FileSheets } from '../components/FileSheets';
import { NoSheetsNotice } from '../components/NoSheetsNotice';
import { ViewerToolbar } from '../components/ViewerToolbar';
import { useDocumentViewer } from '../hooks/useDocumentViewer';

type ViewerProps = ScreenProps<'DocumentViewer'>;

function DocumentViewer({ project, ...screenProps }: ViewerProps & { project: ProjectView }) {
  const viewer = useDocumentViewer(project, screenProps);
  const { file, actions, isEarlierVersion } = viewer;
  const { width, height } = useWindowDimensions();
  if (!file) {
    return (
      <Screen>
        <Header title="" />
        {viewer.isDeleted ? (
          <AbsentItemState projectId={project.id} />
        ) : (
          <LoadingState shape="cards" error={viewer.error} onRetry={viewer.retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        title={file.fileName}
        trailing={
          !isEarlierVersion && (
            <IconButton
              icon={Ellipsis}
              label="File actions"
              onPress={() => actions.selectFile(file)}
            />
          )
        }
      />
      {isEarlierVersion && (
        <EarlierVersionBanner
          versionNumber={file.versionNumber}
          onShowCurrent={() => viewer.showVersion()}
        />
      )}
      {!isEarlierVersion && <NoSheetsNotice file={file} />}
      <View className="flex-1">
        <DocumentContent
          key={`${file.id}/${file.versionNumber}`}
          file={file}
          fallbackVersion={viewer.fallbackVersion}
          initialPageNumber={screenProps.route.params.pageNumber}
          onShowVersion={viewer.showVersion}
          onOpenInApp={actions.openInApp}
        />
      </View>
      {/* In landscape the sheet needs the height, and the menu has the same actions. */}
      {height > width && (
        <ViewerToolbar
          file={file}
          credit={viewer.credit}
          actions={actions}
          isEarlierVersion={isEarlierVersion}
        />
      )}
      <FileSheets actions={actions} />
    </Screen>
  );
}

export function DocumentViewerScreen(props: ViewerProps) {
  return (
    <ProjectGate projectId={props.route.params.projectId}>
      {project => <DocumentViewer project={project} {...props} />}
    </ProjectGate>
  );
}
