import { StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { RouteName } from '../core/Navigator';
import { AlarmBanner } from '../grill/events/AlarmBanner';
import { useFoldLayout } from '../posture/useFoldLayout';
import { useLayoutKind } from '../posture/useLayoutKind';
import { sidebarStyle } from '../ui/sidebar';
import { ToastHost } from '../ui/ToastHost';
import { useSafeAreaPadding } from '../ui/useSafeAreaPadding';
import { SCREENS } from './screens';

const HEADER_HEIGHT = 60;
/** On a narrow lid the header is below the handle. */
const NARROW_LID_HEADER_HEIGHT = 92;

/** Keeps the toast off the screen's main countdown and its header's buttons. */
function useToastPosition(routeName: RouteName): { minTop: number; style?: StyleProp<ViewStyle> } {
  const { width, height } = useSafeAreaFrame();
  const layoutKind = useLayoutKind();
  const hasNarrowLid = useFoldLayout()?.isWide === false;

  if (routeName === 'distance')
    return { minTop: 0, style: width > height ? styles.besideTitle : styles.centered };
  if (routeName === 'packs') return { minTop: 0, style: styles.overTitle };
  if (routeName === 'home' && hasNarrowLid) return { minTop: NARROW_LID_HEADER_HEIGHT };
  if (routeName === 'home' && layoutKind === 'sidebar')
    return { minTop: HEADER_HEIGHT, style: [sidebarStyle, styles.overSidebar] };
  return { minTop: HEADER_HEIGHT };
}

/** The alarm banner and the toast, above the topmost screen. */
export function Overlays({ routeName }: { routeName: RouteName }) {
  const safeAreaPadding = useSafeAreaPadding();
  const toastPosition = useToastPosition(routeName);
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, safeAreaPadding]}>
      <View style={[styles.container, { minHeight: toastPosition.minTop }]}>
        {!SCREENS[routeName].showsEvents && <AlarmBanner />}
      </View>
      <ToastHost style={toastPosition.style} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  overTitle: { marginHorizontal: 64 },
  besideTitle: { alignSelf: 'flex-end', marginTop: 18, marginRight: 72 },
  centered: { top: 40, marginTop: 'auto', marginBottom: 'auto' },
  overSidebar: {
    alignSelf: 'flex-end',
    justifyContent: 'space-between',
    minHeight: 80,
    marginTop: 0,
    marginRight: 8,
    paddingRight: 12,
  },
});
