import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size (null before its first layout) and the `onLayout` handler that sets it. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A detached screen reports an empty size; keeping the last one keeps its children mounted.
    const isEmpty = width === 0 || height === 0;
    if (!isEmpty && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout] as const;
}
