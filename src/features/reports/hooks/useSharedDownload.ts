import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getUserMessage } from '../../../shared/api/errors';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { storagePaths } from '../../../shared/sync/keys';

export type SharedDownload = ReturnType<typeof useSharedDownload>;

/** Downloads a generated file and opens the share sheet. Leaving the screen cancels the download. */
export function useSharedDownload(projectId: string) {
  const { files, fileSharer } = useServices();
  const { transport, userId } = useSync();
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ route, name, mime }: { route: string; name: string; mime: string }) {
      const path = `${storagePaths.projectCache(userId, projectId)}/generated-file`;
      const { signal } = (controller.current = new AbortController());
      setProgress(0);
      try {
        await transport.download({ route, path, signal, onProgress: setProgress });
        await fileSharer.shareFile({ path, name, mime });
      } catch (downloadError) {
        if (!signal.aborted) throw downloadError;
      } finally {
        await files.remove(path);
      }
    },
  });

  return {
    start: mutate,
    cancel: () => controller.current?.abort(),
    isRunning: isPending,
    progress,
    errorMessage: error ? getUserMessage(error) : undefined,
  };
}
