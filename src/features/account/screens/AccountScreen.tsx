import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { ScrollView, View } from 'react-native';
import { version } from '../../../../package.json';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import {
  CardGroup,
  ListRow,
  Logo,
  Screen,
  SectionLabel,
  TabHeader,
  Text,
} from '../../../shared/ui';
import { NotificationSettings } from '../../inbox';
import { SyncBanner } from '../../outbox';
import { CalendarSection } from '../components/CalendarSection';
import { CompanyRow } from '../components/CompanyRow';
import { HelpSection } from '../components/HelpSection';
import { EmailConfirmationNotice } from '../components/EmailConfirmationNotice';
import { ProfileCard } from '../components/ProfileCard';
import { useAccountScreen } from '../hooks/useAccountScreen';

export function AccountScreen() {
  const navigation = useAppNavigation();
  const { user, signOut } = useAccountScreen();
  return (
    <Screen>
      <TabHeader title="Account" />
      <SyncBanner />
      <ScrollView contentContainerClassName="px-4 pb-6">
        <ProfileCard user={user} onEditName={() => navigation.navigate('EditName')} />
        <EmailConfirmationNotice />
        <CompanyRow user={user} />
        <SectionLabel label="Signing in" />
        <CardGroup>
          <ListRow
            icon={KeyRound}
            title="Passkeys"
            subtitle="Use your face or fingerprint"
            onPress={() => navigation.navigate('Passkeys')}
          />
          <ListRow
            icon={Lock}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </CardGroup>
        <CalendarSection />
        <NotificationSettings />
        <HelpSection />
        <View className="mt-6">
          <CardGroup>
            <ListRow
              icon={Trash2}
              title="Deleted projects"
              onPress={() => navigation.navigate('DeletedProjects')}
            />
            <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={signOut} />
            <ListRow
              icon={UserX}
              title="Delete account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </CardGroup>
        </View>
        <View className="mt-6 flex-row items-center justify-center gap-2">
          <Logo size={20} />
          <Text variant="secondary" color="mutedText">
            Kingpost {version}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
