import { type ComponentType, memo, useLayoutEffect, useState } from 'react';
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
import { TentPostureListener } from '../posture/TentPostureListener';
import { useFoldLayout } from '../posture/useFoldLayout';
import { DialogHost } from '../ui/DialogHost';
import { layout } from '../ui/layout';
import { LowerPaneTopContext } from '../ui/LowerPaneTopContext';
import type { Services } from './createServices';
import { ErrorBoundary } from './ErrorBoundary';
import { Overlays } from './Overlays';
import { SCREENS } from './screens';
import { ServicesProvider } from './ServicesProvider';

interface Route {
  routeName: RouteName;
  params: object;
}

// Memoized, so that a change of focus renders only the components that read it.
const ScreenContent = memo(function ScreenContent({ routeName, params }: Route) {
  const { logError } = useCore();
  const lowerPaneTop = useFoldLayout()?.lowerPaneTop ?? 0;
  // Navigator.openScreen has checked params against routeName.
  const Component = SCREENS[routeName].Component as ComponentType<object>;
  return (
    <ErrorBoundary
      isClosable={SCREENS[routeName].presentation !== 'tab'}
      onError={(error) => logError(`Rendering ${routeName} failed`, error)}
    >
      <LowerPaneTopContext value={lowerPaneTop}>
        <DialogHost>
          <Component {...params} />
        </DialogHost>
      </LowerPaneTopContext>
    </ErrorBoundary>
  );
});

/** Android's back button leaves the app only from Home. */
function BackToHome() {
  const { openScreen } = useNavigator();
  useBackHandler(() => openScreen('home', {}));
  return null;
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
              {isFocused && routeName !== 'distance' && <TentPostureListener />}
            </IsFocusedContext>
          </VisibilityContext>
        </NavigatorContext>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
