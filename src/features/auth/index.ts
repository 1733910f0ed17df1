import { defineScreen } from '../../shared/navigation/routes';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { ForgotPasswordLink } from './components/ForgotPasswordLink';
export { useOpenPrivacyPolicy } from './hooks/useOpenPrivacyPolicy';
export {
  createNextKeyProps,
  currentPasswordFieldProps,
  nameFieldProps,
  newPasswordFieldProps,
} from './components/fieldProps';

/** Both stacks have these, because a signed-in user can forget their password too. */
export const passwordResetScreens = [
  defineScreen('ForgotPassword', ForgotPasswordScreen),
  defineScreen('ResetPassword', ResetPasswordScreen),
];

export const signedOutScreens = [
  defineScreen('SignIn', SignInScreen),
  defineScreen('SignUp', SignUpScreen),
  ...passwordResetScreens,
];
