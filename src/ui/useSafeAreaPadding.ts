import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The safe-area insets as padding, with `margin` added on each side. */
export function useSafeAreaPadding(margin = 0) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top + margin,
    paddingRight: right + margin,
    paddingBottom: bottom + margin,
    paddingLeft: left + margin,
  };
}
