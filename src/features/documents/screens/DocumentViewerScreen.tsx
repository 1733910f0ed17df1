import { useState } from 'react';
import { MediaImage } from '../../../shared/files/MediaImage';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/ports/services';
import { useRow } from '../../../shared/sync/hooks';
import { DeletedState, Header, LoadingState, Screen, Text } from '../../../shared/ui';

export function DocumentViewerScreen({ navigation, route }: ScreenProps<'DocumentViewer'>) {
  const { PdfView } = useServices();
  const file = useRow(route.params.projectId, 'media', route.params.mediaId);
  const { uri, error, retry } = useMediaFile(file, 'content');
  const [pageCount, setPageCount] = useState<number>();
  const [renderError, setRenderError] = useState<unknown>();

  function renderContent() {
    if (!file) return <DeletedState onBack={() => navigation.goBack()} />;
    if (!uri || renderError)
      return (
        <LoadingState shape="cards" error={error ?? renderError} onRetry={() => void retry()} />
      );
    if (file.kind === 'photo')
      return <MediaImage media={file} variant="content" resizeMode="contain" className="flex-1" />;
    return <PdfView uri={uri} onLoad={setPageCount} onError={setRenderError} />;
  }

  return (
    <Screen>
      <Header
        title={file?.fileName ?? ''}
        trailing={
          pageCount && (
            <Text variant="secondary" color="mutedText">
              {formatCount(pageCount, 'page')}
            </Text>
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
