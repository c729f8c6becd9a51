import { type ComponentType, memo, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useCore } from '../core/Core';
import type { Navigator, RouteName } from '../core/Navigator';
import {
  IsFocusedContext,
  VisibilityContext,
  NavigatorContext,
  useBackHandler,
  useNavigator,
} from '../core/ScreenContext';
import { createStore, useStoreSelector } from '../core/Store';
import { AlarmBanner } from '../grill/events/AlarmBanner';
import { TentPostureListener } from '../posture/TentPostureListener';
import { DialogHost } from '../ui/DialogHost';
import { layout } from '../ui/layout';
import { ToastHost } from '../ui/ToastHost';
import { useSafeAreaPadding } from '../ui/useSafeAreaPadding';
import type { Services } from './createServices';
import { ErrorBoundary } from './ErrorBoundary';
import { SCREENS } from './screens';
import { ServicesProvider } from './ServicesProvider';

interface Route {
  routeName: RouteName;
  params: object;
}

// Memoized, so that a change of focus renders only the components that read it.
const ScreenContent = memo(function ScreenContent({ routeName, params }: Route) {
  const { logError } = useCore();
  // Navigator.openScreen has checked params against routeName.
  const Component = SCREENS[routeName].Component as ComponentType<object>;
  return (
    <ErrorBoundary
      isClosable={SCREENS[routeName].presentation !== 'tab'}
      onError={(error) => logError(`Rendering ${routeName} failed`, error)}
    >
      <DialogHost>
        <Component {...params} />
      </DialogHost>
    </ErrorBoundary>
  );
});

/** Android's back button leaves the app only from Home. */
function BackToHome() {
  const { openScreen } = useNavigator();
  useBackHandler(() => openScreen('home', {}));
  return null;
}

function Overlays({ routeName }: Pick<Route, 'routeName'>) {
  const safeAreaPadding = useSafeAreaPadding();
  const isLandscape = SCREENS[routeName].presentation === 'landscape';
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlays, safeAreaPadding]}>
      <View style={!isLandscape && styles.headerArea}>
        {!SCREENS[routeName].showsEvents && <AlarmBanner />}
      </View>
      <View style={[styles.toastArea, isLandscape && styles.besideTitle]}>
        <ToastHost />
      </View>
      {routeName !== 'distance' && <TentPostureListener />}
    </View>
  );
}

interface Props extends Route {
  services: Services;
  navigator: Navigator;
  /** True while no opaque screen covers this one. */
  isUncovered: boolean;
  isFocused: boolean;
}

/** The root of each screen's React tree. */
export function ScreenRoot({
  services,
  navigator,
  routeName,
  params,
  isUncovered,
  isFocused,
}: Props) {
  const isInForeground = useStoreSelector(
    services.core.appState,
    (state) => state !== 'background',
  );
  const isVisible = isUncovered && isInForeground;
  const [visibility] = useState(() => createStore(isVisible));
  useLayoutEffect(() => visibility.set(isVisible), [visibility, isVisible]);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <ServicesProvider services={services}>
        <NavigatorContext value={navigator}>
          <VisibilityContext value={visibility}>
            <IsFocusedContext value={isFocused}>
              {SCREENS[routeName].presentation === 'tab' && routeName !== 'home' && <BackToHome />}
              <ScreenContent routeName={routeName} params={params} />
              {isFocused && <Overlays routeName={routeName} />}
            </IsFocusedContext>
          </VisibilityContext>
        </NavigatorContext>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  /** Keeps a toast below the screen's header. */
  headerArea: { minHeight: 52, pointerEvents: 'box-none' },
  toastArea: { pointerEvents: 'box-none' },
  besideTitle: { alignSelf: 'flex-end', marginRight: 44 },
  overlays: { gap: 8, marginTop: 6, pointerEvents: 'box-none' },
});
