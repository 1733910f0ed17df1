import { View } from 'react-native';
import { Illustration, Text } from '../../../shared/ui';

export function FormIntroduction({ title, message }: { title: string; message: string }) {
  return (
    <View className="mb-6 items-center gap-2">
      <Illustration name="locked" />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="mutedText" className="max-w-xs text-center">
        {message}
      </Text>
    </View>
  );
}
