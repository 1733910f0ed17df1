import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMountedKeys } from './useMountedKeys';

const IsHiddenContext = createContext(false);

/** Whether a `ViewSwitcher` hides the calling component. */
export function useIsHidden(): boolean {
  return useContext(IsHiddenContext);
}

/**
 * A hidden view keeps its layout, because a FlashList that measured its rows as 0 points high would
 * mount all of them. `Activity` cannot hide it: NativeWind does not renew its subscriptions when
 * the view's effects restart.
 */
function SwitchedView({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const isParentHidden = useIsHidden();
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      className={isShown ? '' : 'invisible'}
      style={[StyleSheet.absoluteFill, { pointerEvents: isShown ? 'auto' : 'none' }]}
    >
      <IsHiddenContext value={isParentHidden || !isShown}>{children}</IsHiddenContext>
    </View>
  );
}

interface ViewSwitcherProps<Key> {
  /** When it is undefined, every view is hidden. */
  activeKey: Key | undefined;
  /** The views that the next tap is likely to show. They keep their state while they are listed. */
  prerenderedKeys: Key[];
  /** Should return a memoized component, so that a switch renders no view again. */
  renderView: (key: Key) => ReactNode;
}

/** Shows one view and mounts others hidden, so that a switch to one of them mounts nothing. */
export function ViewSwitcher<Key extends string>({
  activeKey,
  prerenderedKeys,
  renderView,
}: ViewSwitcherProps<Key>) {
  const { mountedKeys, shownKey } = useMountedKeys(activeKey, prerenderedKeys, useIsHidden());
  return (
    <View className="flex-1">
      {mountedKeys.map(key => (
        <SwitchedView key={key} isShown={key === shownKey}>
          {renderView(key)}
        </SwitchedView>
      ))}
    </View>
  );
}
