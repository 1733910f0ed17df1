import { Linking } from 'react-native';
import { useServices } from '../../../shared/ports/services';
import { withErrorToast } from '../../../shared/ui';

/** Returns the function that opens the server's privacy policy in the browser. */
export function useOpenPrivacyPolicy() {
  const { serverUrl } = useServices();
  return withErrorToast(async () => {
    await Linking.openURL(`${serverUrl}/privacy`);
  });
}
