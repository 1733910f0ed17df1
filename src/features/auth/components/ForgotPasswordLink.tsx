import { Pressable } from 'react-native';
import { Text } from '../../../shared/ui';

/** The label accessory of a password field. Its margin keeps the label's line at the usual height. */
export function ForgotPasswordLink({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mb-1.5 -mt-5 min-h-11 justify-end pb-1.5 pl-3 active:opacity-60"
    >
      <Text variant="secondary" weight="semibold" color="link" maxFontSizeMultiplier={1.3}>
        Forgot password?
      </Text>
    </Pressable>
  );
}
