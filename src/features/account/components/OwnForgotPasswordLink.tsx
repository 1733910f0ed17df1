import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { ForgotPasswordLink } from '../../auth';

/** Starts a password reset for the signed-in user's address. */
export function OwnForgotPasswordLink() {
  const navigation = useAppNavigation();
  const { email } = useCurrentUser();
  return <ForgotPasswordLink onPress={() => navigation.navigate('ForgotPassword', { email })} />;
}
