import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../imaging/geometry';

/** Measures the view that receives `onLayout`. `size` is undefined until it has an area. */
export function useViewSize() {
  const [size, setSize] = useState<Size>();
  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return { size, onLayout };
}
