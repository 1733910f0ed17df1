import { useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import type { Schemas } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import { useUserResource } from '../../../shared/sync/useUserResource';
import { withErrorToast } from '../../../shared/ui';
import { getPhoneTimeZone } from '../../projects';

export type QuietTimes = Omit<Schemas['QuietHours'], 'timeZone'>;

export function useQuietHours() {
  const { api } = useSync();
  const { value, pull } = useUserResource('quietHours', () =>
    unwrapReply(api.GET('/me/quiet-hours')),
  );
  const [pendingValue, setPendingValue] = useState<typeof value>();

  /** Shows the change at once, and reverts it if the request fails. Null turns quiet hours off. */
  async function saveTimes(times: QuietTimes | null) {
    if (pendingValue) return;
    const body = { quietHours: times && { ...times, timeZone: getPhoneTimeZone() } };
    setPendingValue(body);
    try {
      await unwrapReply(api.PUT('/me/quiet-hours', { body }));
      await pull();
    } finally {
      setPendingValue(undefined);
    }
  }

  return { quietHours: (pendingValue ?? value)?.quietHours, saveTimes: withErrorToast(saveTimes) };
}
