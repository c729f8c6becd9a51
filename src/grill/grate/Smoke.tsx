import smoke from '../../../assets/lottie/smoke.json';
import { getCoveringSquare, LottieLayer } from '../../ui/LottieLayer';
import type { Size } from '../../ui/useLayoutSize';
import { SLOT_COUNT } from './slots';

/** Rising smoke over an area of `size`, denser with each item that is cooking. */
export function Smoke({ size, itemCount }: { size: Size; itemCount: number }) {
  const opacity = 0.45 + 0.55 * Math.sqrt(itemCount / SLOT_COUNT);
  return <LottieLayer source={smoke} isLooping style={[getCoveringSquare(size), { opacity }]} />;
}
