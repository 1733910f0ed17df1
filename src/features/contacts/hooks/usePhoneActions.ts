import { Linking, Platform } from 'react-native';
import { logError } from '../../../shared/logging/logError';
import { useServices } from '../../../shared/ports/services';
import { showToast } from '../../../shared/ui';
import { getCallUrl, getTextUrl } from '../domain/phoneUrls';

/** Resolves false on a device that has no app for `url`, such as a tablet. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch (error) {
    logError('contacts.openUrl', error);
    return false;
  }
}

export function usePhoneActions() {
  const { fileSharer } = useServices();
  return {
    callPhone: async (phone: string) => {
      if (!(await openUrl(getCallUrl(phone)))) showToast(`This device can't call ${phone}.`);
    },
    /** Opens the messaging app with `text`, or the share sheet when that is not possible. */
    sendText: async (phone: string | null, text = '') => {
      if (phone && (await openUrl(getTextUrl(phone, text, Platform.OS)))) return;
      if (text) await fileSharer.shareText(text);
      else showToast(`This device can't text ${phone}.`);
    },
  };
}
