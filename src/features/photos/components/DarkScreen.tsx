import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../shared/ui';
import { useFooterLayoutHandler } from '../../../shared/ui/footerHeights';

interface DarkScreenProps {
  /** The controls at the bottom, which a toast stays above. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that is dark in both themes, clear of every inset. */
export function DarkScreen({ footer, children }: DarkScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const recordFooterHeight = useFooterLayoutHandler();
  return (
    <Screen className="bg-night">
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View className="flex-1">{children}</View>
      <View onLayout={recordFooterHeight} style={{ paddingBottom: bottom }}>
        {footer}
      </View>
    </Screen>
  );
}
