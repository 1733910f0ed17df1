import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../shared/ui';

/** A screen that is dark in both themes, clear of every inset. */
export function NightScreen({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen className="bg-night">
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View className="flex-1" style={{ marginBottom: bottom }}>
        {children}
      </View>
    </Screen>
  );
}
