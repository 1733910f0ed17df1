import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterLayoutHandler } from './footerHeights';

/** The background of a screen, clear of the status bar and of side insets. */
export function Screen({
  children,
  className = 'bg-background',
}: {
  children: ReactNode;
  className?: string;
}) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${className}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** A bar at the bottom of a screen, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const recordHeight = useFooterLayoutHandler();
  return (
    <View
      onLayout={recordHeight}
      className="gap-2 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {children}
    </View>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls and keeps the focused field above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingHorizontal: 16,
          paddingTop: 8,
          paddingBottom: footer ? 24 : bottom + 24,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
