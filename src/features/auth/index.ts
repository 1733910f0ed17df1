import { defineScreen } from '../../shared/navigation/routes';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export const signedOutScreens = [
  defineScreen('SignIn', SignInScreen),
  defineScreen('SignUp', SignUpScreen),
];
