import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreSelector } from '../core/Store';
import { usePostureStore } from './PostureStore';

/** A flexible display reports a fold of height 0, but touches on its crease are unreliable. */
const MIN_HINGE_HEIGHT = 24;
/** A split-screen window can end just past the hinge. */
const MIN_PANE_HEIGHT = 160;
const MIN_WIDE_PANE_WIDTH = 600;

interface FoldLayout {
  /** From the top of a `Screen`'s content to the top of the hinge gap. */
  upperHeight: number;
  hingeHeight: number;
  /** From the top of the screen to the bottom of the hinge gap. */
  lowerPaneTop: number;
  /** True on a book-style foldable, and false on a flip phone. */
  isWide: boolean;
}

/** Returns where to split the screen in the `l_shape` posture, or null when it has one pane. */
export function useFoldLayout(): FoldLayout | null {
  const store = usePostureStore();
  const boundsY = useStoreSelector(store, ({ hingeBounds }) => hingeBounds?.y);
  const boundsHeight = useStoreSelector(store, ({ hingeBounds }) => hingeBounds?.height);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  if (boundsY === undefined || boundsHeight === undefined) return null;

  const hingeHeight = Math.max(boundsHeight, MIN_HINGE_HEIGHT);
  const hingeTop = boundsY - frame.y - (hingeHeight - boundsHeight) / 2;
  const upperHeight = hingeTop - insets.top;
  const lowerPaneTop = hingeTop + hingeHeight;
  const lowerHeight = frame.height - insets.bottom - lowerPaneTop;
  if (Math.min(upperHeight, lowerHeight) < MIN_PANE_HEIGHT) return null;
  return { upperHeight, hingeHeight, lowerPaneTop, isWide: frame.width >= MIN_WIDE_PANE_WIDTH };
}
