import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../core/Core';
import { DOUBLE_TAP_INTERVAL_MS } from '../core/throttleTaps';

/**
 * For a button that another control replaces after a tap. After `startGuard`, `guardOverlay` covers
 * its parent for `DOUBLE_TAP_INTERVAL_MS` and receives the second tap instead of that control.
 */
export function useDoubleTapGuard() {
  const { clock } = useCore();
  const [isActive, setIsActive] = useState(false);

  function startGuard(): void {
    setIsActive(true);
    clock.scheduleTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
  }

  const guardOverlay = isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
  return { guardOverlay, startGuard };
}
