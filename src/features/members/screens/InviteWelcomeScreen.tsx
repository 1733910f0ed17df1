import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  Illustration,
  Logo,
  Screen,
  ScrollScreen,
  Text,
} from '../../../shared/ui';
import { InviteLoading } from '../components/InviteLoading';
import { RoleBenefits } from '../components/RoleBenefits';
import { UnavailableInvite } from '../components/UnavailableInvite';
import { roleTexts } from '../domain/roles';
import { useInviteWelcomeScreen } from '../hooks/useInviteWelcomeScreen';

function BrandHeader({ onDismiss }: { onDismiss?: () => void }) {
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 pl-4 pr-2">
      <Logo size={32} />
      <Text variant="heading" weight="bold" maxFontSizeMultiplier={1.4} className="flex-1">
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
        header={null}
        footer={
          <>
            <Button label="Sign up to join" onPress={openSignUp} />
            <Button label="I have an account" variant="link" size="compact" onPress={openSignIn} />
          </>
        }
      >
        <View className="-mx-4 -mt-2">
          <BrandHeader onDismiss={dismiss} />
        </View>
        <View className="items-center pt-4">
          <Illustration name="house" />
        </View>
        <View className="mb-6">
          <Text color="mutedText" className="mt-5 text-center">
            {`${preview.inviterName} invited you to`}
          </Text>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {preview.projectName}
          </Text>
          <Text color="mutedText" className="mt-2 text-center">
            {`Join as ${roleTexts[preview.role].phrase} with ${preview.email ?? preview.maskedEmail}`}
          </Text>
        </View>
        <RoleBenefits role={preview.role} />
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
        <UnavailableInvite status={preview.status} onClose={dismiss} />
      )}
    </Screen>
  );
}
