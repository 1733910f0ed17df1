import { useEffect, useRef } from 'react';
import { logRejection } from '../../../shared/logging/logError';
import { useServices } from '../../../shared/ports/services';

/** Returns a function that registers a temporary file for removal when the component unmounts. */
export function useTemporaryFiles() {
  const { imageRenderer } = useServices();
  const trackedUris = useRef<string[]>(undefined);

  useEffect(() => {
    const uris: string[] = [];
    trackedUris.current = uris;
    return () => {
      trackedUris.current = undefined;
      for (const uri of uris)
        imageRenderer.removeTemporaryFile(uri).catch(logRejection('temporaryFile.remove'));
    };
  }, [imageRenderer]);

  return function trackFile(uri: string): void {
    if (trackedUris.current) trackedUris.current.push(uri);
    else imageRenderer.removeTemporaryFile(uri).catch(logRejection('temporaryFile.remove'));
  };
}
