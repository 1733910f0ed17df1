import { useState } from 'react';
import { Linking } from 'react-native';
import { unwrapReply } from '../../../shared/api/client';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { useUserResource } from '../../../shared/sync/useUserResource';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';

export function useCalendarLink() {
  const { api } = useSync();
  const { fileSharer } = useServices();
  const { value, reload, pull } = useUserResource('calendarLink', () =>
    unwrapReply(api.GET('/me/calendar-link')),
  );
  // The URL outlives `isSheetVisible`, so that the sheet keeps it while it closes.
  const [url, setUrl] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCreating, setIsCreating] = useState(false);

  function confirmEnding(title: string, confirmLabel: string) {
    const message = 'Calendars that use your current link will stop getting updates.';
    return requestConfirmation({ title, message, confirmLabel, isDestructive: true });
  }

  async function createLink() {
    if (isCreating) return;
    if (value?.createdAt && !(await confirmEnding('Get a new link?', 'Get a new link'))) return;
    setIsCreating(true);
    try {
      setUrl((await unwrapReply(api.POST('/me/calendar-link'))).url);
      setIsSheetVisible(true);
      reload();
    } finally {
      setIsCreating(false);
    }
  }

  async function revokeLink() {
    if (!(await confirmEnding('Turn off your calendar link?', 'Turn off'))) return;
    await unwrapReply(api.DELETE('/me/calendar-link'));
    await pull();
    showToast('Calendar link turned off');
  }

  return {
    createdAt: value?.createdAt,
    url,
    isCreating,
    isSheetVisible,
    closeSheet: () => setIsSheetVisible(false),
    createLink: withErrorToast(createLink),
    revokeLink: withErrorToast(revokeLink),
    shareLink: withErrorToast(() => fileSharer.shareLink(url)),
    openInCalendar: withErrorToast(() => Linking.openURL(url.replace(/^https?/, 'webcal'))),
  };
}
