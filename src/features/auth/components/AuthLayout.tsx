import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Text } from '../../../shared/ui';
import housePhoto from './house.jpg';

const PHOTO_HEIGHT_RATIO = 0.3;

export function AuthLayout({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={{ flex: 1 }}
      >
        <Image
          source={housePhoto}
          resizeMode="cover"
          style={{ width: '100%', height: height * PHOTO_HEIGHT_RATIO }}
        />
        <View
          className="-mt-6 gap-4 rounded-t-sheet bg-background px-6 pt-7"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            <Logo />
            <View className="flex-1">
              <Text role="heading" variant="display">
                Kingpost
              </Text>
              <Text color="mutedText">Your whole build, in one place.</Text>
            </View>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
