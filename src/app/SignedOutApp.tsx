import { signedOutScreens } from '../features/auth';
import { StackNavigation } from './StackNavigation';

export function SignedOutApp() {
  return <StackNavigation screens={signedOutScreens} />;
}
