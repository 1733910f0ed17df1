import { View } from 'react-native';
import { Button, FormField, Header, Illustration, ScrollScreen, Text } from '../../../shared/ui';
import { useEnterInviteScreen } from '../hooks/useEnterInviteScreen';

export function EnterInviteScreen() {
  const { form, submit } = useEnterInviteScreen();
  return (
    <ScrollScreen
      header={<Header title="Join a project" />}
      footer={<Button label="Continue" onPress={submit} />}
    >
      <View className="mb-6 items-center gap-4 pt-2">
        <Illustration name="mail" />
        <Text color="mutedText" className="max-w-xs text-center">
          Copy the link from your invite e-mail or message, and paste it here.
        </Text>
      </View>
      <FormField
        control={form.control}
        name="link"
        label="Invite link"
        placeholder="https://…/invite/…"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </ScrollScreen>
  );
}
