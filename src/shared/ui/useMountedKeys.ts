import { useDeferredValue, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { overlayStack } from './overlayStack';
import { runWhenIdle } from './runWhenIdle';

/** The length of a screen transition, which would stutter while views mount. */
export const PRERENDER_DELAY_MS = 350;

/** Whether the view `shownKey` has been in the foreground for `PRERENDER_DELAY_MS`. */
function useIsSettled(shownKey: string | undefined, isInForeground: boolean): boolean {
  const [settledKey, setSettledKey] = useState<string | undefined | null>(null);
  useEffect(() => {
    if (!isInForeground) return;
    const timer = setTimeout(() => setSettledKey(shownKey), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isInForeground, shownKey]);
  return isInForeground && settledKey === shownKey;
}

/**
 * Returns the views that a `ViewSwitcher` mounts and the one that it shows. In idle time, it adds
 * `prerenderedKeys` one by one and drops the views that are not listed.
 */
export function useMountedKeys<Key extends string>(
  activeKey: Key | undefined,
  prerenderedKeys: Key[],
  isHidden: boolean,
) {
  const [mountedKeys, setMountedKeys] = useState<Key[]>(activeKey ? [activeKey] : []);
  const isCovered = useStore(overlayStack, ({ ids }) => ids.length > 0);
  // Behind a sheet, a view mounts in a deferred render, so that the sheet does not wait for it.
  const deferredKey = useDeferredValue(isCovered ? activeKey : undefined);
  const isMountDeferred = isCovered && !mountedKeys.some(key => key === activeKey);
  const shownKey = isMountDeferred ? (deferredKey ?? activeKey) : activeKey;
  if (shownKey && !mountedKeys.includes(shownKey)) setMountedKeys([...mountedKeys, shownKey]);

  const isSettled = useIsSettled(shownKey, !isHidden && !isCovered);
  useEffect(() => {
    const keptKeys = mountedKeys.filter(key => key === shownKey || prerenderedKeys.includes(key));
    const addedKey = isSettled && prerenderedKeys.find(key => !mountedKeys.includes(key));
    if (!addedKey && keptKeys.length === mountedKeys.length) return;
    return runWhenIdle(() => setMountedKeys(addedKey ? [...keptKeys, addedKey] : keptKeys));
  }, [isSettled, mountedKeys, shownKey, prerenderedKeys]);
  return { mountedKeys, shownKey };
}
