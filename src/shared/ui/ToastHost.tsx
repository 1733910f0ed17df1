import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Text } from './Text';
import { floatingShadow } from './theme';
import { toastStore } from './toast';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar, the + button and an editor's footer. */
const BOTTOM_OFFSET = 84;

function hideToast(): void {
  toastStore.setState({ toast: undefined });
}

export function ToastHost() {
  const { toast } = useStore(toastStore);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-12 flex-row items-center rounded-button bg-inverse"
      style={[
        floatingShadow,
        {
          bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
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
