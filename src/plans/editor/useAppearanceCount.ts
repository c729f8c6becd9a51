import { useState } from 'react';
import { useIsFocused } from '../../core/ScreenContext';

/** Returns a number that increases each time the screen becomes the topmost one again. */
export function useAppearanceCount(): number {
  const isFocused = useIsFocused();
  const [latest, setLatest] = useState({ isFocused, appearanceCount: isFocused ? 1 : 0 });
  if (latest.isFocused !== isFocused)
    setLatest({ isFocused, appearanceCount: latest.appearanceCount + (isFocused ? 1 : 0) });
  // A native screen mounts before its first appearance, which must not count as a return.
  return Math.max(1, latest.appearanceCount);
}
