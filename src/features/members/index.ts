import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { EnterInviteScreen } from './screens/EnterInviteScreen';
import { InvitePeopleScreen } from './screens/InvitePeopleScreen';
import { InviteWelcomeScreen } from './screens/InviteWelcomeScreen';
import { JoinProjectScreen } from './screens/JoinProjectScreen';

export { ReceivedInviteCard } from './components/ReceivedInviteCard';
export { PeopleScreen } from './screens/PeopleScreen';

export const memberScreens = [
  defineScreen('InvitePeople', InvitePeopleScreen, editorOptions),
  defineScreen('EnterInvite', EnterInviteScreen),
  defineScreen('Invite', JoinProjectScreen),
];

export const signedOutInviteScreens = [
  defineScreen('EnterInvite', EnterInviteScreen),
  defineScreen('Invite', InviteWelcomeScreen),
];
