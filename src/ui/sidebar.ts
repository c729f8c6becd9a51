import type { ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsTwoColumn } from './useIsTwoColumn';

const MIN_TABLET_WIDTH = 740;

/** The column of controls beside the grate. */
export const sidebarStyle: ViewStyle = { width: '32%', minWidth: 312, maxWidth: 380, gap: 8 };

/** True in landscape and on tablets. */
export function useHasSidebar(): boolean {
  const { width } = useSafeAreaFrame();
  return useIsTwoColumn() || width >= MIN_TABLET_WIDTH;
}
