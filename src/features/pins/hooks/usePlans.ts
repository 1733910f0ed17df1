import { useMemo } from 'react';
import type { Pin } from '../../../shared/api/types';
import type { MediaRow } from '../../../shared/sync/collections';
import { useCollection, useRow } from '../../../shared/sync/hooks';
import { locatePin, type Spot } from '../domain/spots';

/** Lists the project's plans that have sheets to pin on, newest first. */
export function usePlans(projectId: string): MediaRow[] {
  const { rows } = useCollection(projectId, 'media');
  return useMemo(() => rows.filter(file => file.sheetSet?.items.length), [rows]);
}

export function useSpot(projectId: string, pin: Pin | null): Spot | undefined {
  const plan = useRow(projectId, 'media', pin?.mediaId);
  return pin ? locatePin(pin, plan) : undefined;
}
