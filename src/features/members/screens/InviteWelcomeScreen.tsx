import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import { View } from 'react-native';
import type { Role } from '../../../shared/api/types';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  CardGroup,
  EmptyState,
  IconTile,
  Illustration,
  ListRow,
  Logo,
  Screen,
  ScrollScreen,
  Text,
} from '../../../shared/ui';
import { InviteLoading, UnavailableInvite } from '../components/InviteStates';
import { roleTexts } from '../domain/roles';
import { useInviteWelcomeScreen } from '../hooks/useInviteWelcomeScreen';

const clientBenefits = [
  { icon: Camera, tone: 'info', title: 'Follow the work in photos' },
  { icon: Palette, tone: 'selection', title: 'Make your selections' },
  { icon: FileText, tone: 'success', title: 'Keep plans and papers at hand' },
] as const;

const teamBenefits = [
  { icon: Camera, tone: 'info', title: 'Post updates from the site' },
  { icon: ListChecks, tone: 'selection', title: 'See what is due and tick it off' },
  { icon: FileText, tone: 'success', title: 'Open the plans, even with no signal' },
] as const;

function Benefits({ role }: { role: Role }) {
  return (
    <CardGroup>
      {(role === 'client' ? clientBenefits : teamBenefits).map(({ icon, tone, title }) => (
        <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} />
      ))}
    </CardGroup>
  );
}

function BrandHeader({ onDismiss }: { onDismiss?: () => void }) {
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 pl-4 pr-2">
      <Logo size={32} />
      <Text variant="heading" weight="bold" className="flex-1">
        Kingpost
      </Text>
      {onDismiss && <Button label="Not now" variant="quiet" size="compact" onPress={onDismiss} />}
    </View>
  );
}

export function InviteWelcomeScreen({ route }: ScreenProps<'Invite'>) {
  const { preview, error, retry, openSignUp, openSignIn, dismiss } = useInviteWelcomeScreen(
    route.params.token,
  );
  if (preview?.status === 'pending') {
    return (
      <ScrollScreen
        header={<BrandHeader onDismiss={dismiss} />}
        footer={
          <>
            <Button label="Sign up to join" onPress={openSignUp} />
            <Button label="I have an account" variant="link" size="compact" onPress={openSignIn} />
          </>
        }
      >
        <View className="mb-6 items-center pt-4">
          <Illustration name="house" />
          <Text color="mutedText" className="mt-5 text-center">
            {`${preview.inviterName} invited you to`}
          </Text>
          <Text role="heading" variant="display" className="text-center">
            {preview.projectName}
          </Text>
          <Text color="mutedText" className="mt-2 text-center">
            {`Join as ${roleTexts[preview.role].phrase} with ${preview.email ?? preview.maskedEmail}`}
          </Text>
        </View>
        <Benefits role={preview.role} />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <BrandHeader />
      {!preview && <InviteLoading error={error} onRetry={retry} onDismiss={dismiss} />}
      {preview?.status === 'accepted' && (
        <EmptyState
          illustration="house"
          title="This invite was already used"
          message="If that was you, sign in to open your project. If not, ask the project owner for a new invite."
        >
          <Button label="Sign in to continue" onPress={openSignIn} />
          <Button label="Not now" variant="quiet" onPress={dismiss} />
        </EmptyState>
      )}
      {preview && preview.status !== 'accepted' && (
        <UnavailableInvite status={preview.status}>
          <Button label="Close" variant="secondary" onPress={dismiss} />
        </UnavailableInvite>
      )}
    </Screen>
  );
}
