import { useMemo } from 'react';
import { useFileImport, type RefusalHandler } from '../../../shared/files/useFileImport';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { PhotoOriginals } from '../domain/photoOriginals';
import { PhotoWriter } from '../domain/photoWriter';

export function usePhotoOriginals(): PhotoOriginals {
  const services = useServices();
  const { userId } = useSync();
  return useMemo(() => new PhotoOriginals(services, userId), [services, userId]);
}

export function usePhotoWriter(onRefuse?: RefusalHandler): PhotoWriter {
  return new PhotoWriter(useServices().imageRenderer, usePhotoOriginals(), useFileImport(onRefuse));
}
