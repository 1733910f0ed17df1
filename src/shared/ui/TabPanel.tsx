import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsTabActiveContext = createContext(true);

/**
 * Mounts `children` when the tab is first active. An inactive panel keeps its layout, because
 * `display: none` would reset a list's scroll position and make FlashList mount every row.
 */
export function TabPanel({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const [wasVisited, setWasVisited] = useState(isActive);
  if (isActive && !wasVisited) setWasVisited(true);
  if (!wasVisited) return null;
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      className={isActive ? '' : 'invisible'}
      style={[StyleSheet.absoluteFill, { pointerEvents: isActive ? 'auto' : 'none' }]}
    >
      <IsTabActiveContext value={isActive}>{children}</IsTabActiveContext>
    </View>
  );
}
