import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { passwordResetScreens } from '../auth';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { CompanyScreen } from './screens/CompanyScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditNameScreen } from './screens/EditNameScreen';
import { PasskeysScreen } from './screens/PasskeysScreen';

export { useSignOut } from './hooks/useSignOut';
export { AccountScreen } from './screens/AccountScreen';

export const accountScreens = [
  defineScreen('EditName', EditNameScreen, editorOptions),
  defineScreen('Company', CompanyScreen, editorOptions),
  defineScreen('ChangePassword', ChangePasswordScreen, editorOptions),
  defineScreen('Passkeys', PasskeysScreen),
  defineScreen('DeleteAccount', DeleteAccountScreen),
  ...passwordResetScreens,
];
