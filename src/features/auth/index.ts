import { defineScreen } from '../../shared/navigation/routes';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { AuthLayout } from './components/AuthLayout';

export const signedOutScreens = [
  defineScreen('SignIn', SignInScreen),
  defineScreen('SignUp', SignUpScreen),
];
