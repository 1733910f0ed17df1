import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { NetworkError } from '../../../shared/api/errors';
import { useMediaFile } from '../../../shared/files/useCachedFile';
import { useDownloadPercent } from '../../../shared/files/useDocumentCache';
import { formatFileSize } from '../../../shared/format/text';
import type { FileVersion } from '../../../shared/navigation/documentRoutes';
import type { MediaRow } from '../../../shared/sync/collections';
import {
  Button,
  EmptyState,
  ErrorState,
  ProgressBar,
  Text,
  withErrorToast,
} from '../../../shared/ui';
import { getFileFormat } from '../domain/fileFormats';
import { FileThumbnail } from './FileThumbnail';
import { PdfReader } from './PdfReader';

function DownloadProgress({ file, percent }: { file: MediaRow; percent: number | undefined }) {
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      <FileThumbnail file={file} />
      <Text color="mutedText" className="text-center">
        {percent === undefined
          ? 'Opening…'
          : `Downloading · ${percent}% of ${formatFileSize(file.sizeBytes)}`}
      </Text>
      <View className="w-48">
        <ProgressBar fraction={(percent ?? 0) / 100} label="Download progress" />
      </View>
    </View>
  );
}

/** Opens an Office or text file in the system's viewer at once, and again on request. */
function SystemViewerLauncher({
  onOpen,
  onDownloadAgain,
}: {
  onOpen: () => void;
  onDownloadAgain?: () => void;
}) {
  const openOnMount = useEffectEvent(onOpen);
  useEffect(() => openOnMount(), []);
  return (
    <EmptyState
      illustration="documents"
      title="Opens in your phone's viewer"
      message="This file is on your phone now, so it opens without a signal too."
    >
      <Button label="Open again" onPress={onOpen} />
      {onDownloadAgain && (
        <Button label="Didn't open? Download again" variant="link" onPress={onDownloadAgain} />
      )}
    </EmptyState>
  );
}

interface DocumentContentProps {
  file: MediaRow;
  /** An earlier version that is on the phone. */
  fallbackVersion: FileVersion | undefined;
  initialPageNumber: number | undefined;
  onShowVersion: (version: FileVersion) => void;
  onOpenInApp: (file: MediaRow) => void;
}

export function DocumentContent({
  file,
  fallbackVersion,
  initialPageNumber,
  onShowVersion,
  onOpenInApp,
}: DocumentContentProps) {
  const { uri, error, retry, downloadAgain } = useMediaFile(file, 'content');
  const percent = useDownloadPercent(file);
  const openInApp = () => onOpenInApp(file);
  const replaceDownload = downloadAgain && withErrorToast(downloadAgain);
  // The launcher stays mounted while the server's copy replaces a local file, so it opens only once.
  const [hasBeenReady, setHasBeenReady] = useState(false);
  if (uri && !hasBeenReady) setHasBeenReady(true);

  if (getFileFormat(file.fileName) !== 'pdf') {
    if (hasBeenReady)
      return <SystemViewerLauncher onOpen={openInApp} onDownloadAgain={replaceDownload} />;
  } else if (uri) {
    return (
      <PdfReader
        key={uri}
        uri={uri}
        initialPageNumber={initialPageNumber}
        onOpenInApp={openInApp}
        onDownloadAgain={replaceDownload}
      />
    );
  }
  if (!error || percent !== undefined) return <DownloadProgress file={file} percent={percent} />;
  if (error instanceof NetworkError && fallbackVersion) {
    return (
      <EmptyState
        illustration="offline"
        title={`Version ${file.versionNumber} isn't on this phone yet`}
        message="It downloads as soon as you have a signal. An earlier version is here."
      >
        <Button
          label={`Open version ${fallbackVersion.versionNumber}`}
          onPress={() => onShowVersion(fallbackVersion)}
        />
      </EmptyState>
    );
  }
  return <ErrorState error={error} onRetry={() => void retry()} />;
}
