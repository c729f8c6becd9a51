import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TWO_COLUMN_WIDTH = 620;

/** True on a landscape screen that is wide enough for two columns. */
export function useIsTwoColumn(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height && width >= MIN_TWO_COLUMN_WIDTH;
}
