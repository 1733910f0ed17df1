import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { resolvePhotoRequest } from '../domain/photoRequests';

/**
 * Returns the function that closes the screen and answers the request. Any other way out, such as
 * Android's back button, first asks `confirmLeaving`, and then answers with no files.
 */
export function usePhotoRequest(requestId: string, confirmLeaving: () => Promise<boolean>) {
  const navigation = useAppNavigation();
  const isLeaving = useRef(false);
  const requestLeaving = useEffectEvent(confirmLeaving);

  useEffect(() => () => resolvePhotoRequest(requestId, []), [requestId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (isLeaving.current) return;
        event.preventDefault();
        void requestLeaving().then(isConfirmed => {
          if (!isConfirmed || isLeaving.current) return;
          isLeaving.current = true;
          navigation.dispatch(event.data.action);
        });
      }),
    [navigation],
  );

  return function returnPhotos(photos: LocalFile[]): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
    resolvePhotoRequest(requestId, photos);
  };
}
