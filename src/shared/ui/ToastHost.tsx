import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useFooterHeight } from './footerHeights';
import { overlayStack } from './overlayStack';
import { Text } from './Text';
import { floatingShadow } from './theme';
import { toastStore, type Toast } from './toast';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and the + button. */
const MIN_BOTTOM_OFFSET = 84;
const FOOTER_GAP = 12;
/** The action of a long message opens the screen that shows all of it. */
const MAX_LINES_BESIDE_ACTION = 3;

/** Starts half opaque, so that the first frame already shows the message. */
const slideIn = FadeInDown.duration(160).withInitialValues({
  opacity: 0.5,
  transform: [{ translateY: 12 }],
});

function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

function ToastView({ toast, position }: { toast: Toast; position: ViewStyle }) {
  const { message, action } = toast;
  const { left, right } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={slideIn}
      style={[
        position,
        { position: 'absolute', left, right, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <View
        role="status"
        className="mx-4 min-h-12 flex-row items-center rounded-button border border-white/15 bg-inverse"
        style={floatingShadow}
      >
        <Text
          color="onInverse"
          numberOfLines={action && MAX_LINES_BESIDE_ACTION}
          maxFontSizeMultiplier={1.4}
          className="mx-4 my-3 flex-1"
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="semibold" color="inverseLink" maxFontSizeMultiplier={1.4}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

/** A native modal covers `ToastHost`, so an overlay shows the toasts that are requested over it. */
export function OverlayToast({ overlayId }: { overlayId: string }) {
  const { toast } = useStore(toastStore);
  const { top } = useSafeAreaInsets();
  if (toast?.overlayId !== overlayId) return null;
  return <ToastView toast={toast} position={{ top: top + 8 }} />;
}

export function ToastHost() {
  const { toast } = useStore(toastStore);
  const isInOverlay = useStore(overlayStack, ({ ids }) => ids.some(id => id === toast?.overlayId));
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || isInOverlay) return null;
  const offset = Math.max(MIN_BOTTOM_OFFSET, footerHeight - insets.bottom + FOOTER_GAP);
  const bottom = Math.max(insets.bottom, keyboardHeight) + offset;
  return <ToastView toast={toast} position={{ bottom }} />;
}
