import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSafeAreaPadding } from '../../ui/useSafeAreaPadding';

/** The sides of the screen on which `scale` is 1. */
const BASE_SIDES = { short: 390, long: 700 };
const MARGIN = 16;

export function useDistanceLayout() {
  const { width, height } = useSafeAreaFrame();
  const shortSide = Math.min(width, height);
  const scale = Math.min(shortSide / BASE_SIDES.short, Math.max(width, height) / BASE_SIDES.long);
  const padding = useSafeAreaPadding(MARGIN * scale);
  return {
    isLandscape: width > height,
    shortSide,
    contentWidth: width - padding.paddingLeft - padding.paddingRight,
    /** Multiplies the sizes of text, buttons and gaps. */
    scale,
    padding,
  };
}
