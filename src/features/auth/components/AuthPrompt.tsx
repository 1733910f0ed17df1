import { View } from 'react-native';
import { Button, Text } from '../../../shared/ui';

interface AuthPromptProps {
  question: string;
  linkLabel: string;
  onPress: () => void;
}

/** The line that leads from Sign in to Sign up, or back. */
export function AuthPrompt({ question, linkLabel, onPress }: AuthPromptProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text color="mutedText" className="text-center">
        {question}
      </Text>
      <Button label={linkLabel} variant="link" size="compact" onPress={onPress} />
    </View>
  );
}
