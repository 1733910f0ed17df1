import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { overlayStack } from './overlayStack';
import { Text } from './Text';
import { floatingShadow } from './theme';
import { toastStore, type Toast } from './toast';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar, the + button and an editor's footer. */
const BOTTOM_OFFSET = 84;

function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

function ToastView({ toast, position }: { toast: Toast; position: ViewStyle }) {
  const { message, action } = toast;
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      role="status"
      className="absolute mx-4 min-h-12 flex-row items-center rounded-button bg-inverse"
      style={[floatingShadow, position, { left, right, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Text color="onInverse" className="flex-1 px-4 py-3">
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
          <Text weight="semibold" color="inverseLink">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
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
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || isInOverlay) return null;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return <ToastView toast={toast} position={{ bottom }} />;
}
