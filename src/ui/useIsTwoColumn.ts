import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TWO_COLUMN_WIDTH = 620;

/** True when the screen below `top` is a landscape area that is wide enough for two columns. */
export function useIsTwoColumn(top = 0): boolean {
  const frame = useSafeAreaFrame();
  const [fullFrame, setFullFrame] = useState(frame);
  // Android's keyboard reduces the frame's height, which must not change the column count.
  if (frame.width !== fullFrame.width || frame.height > fullFrame.height) setFullFrame(frame);
  return fullFrame.width > fullFrame.height - top && fullFrame.width >= MIN_TWO_COLUMN_WIDTH;
}
