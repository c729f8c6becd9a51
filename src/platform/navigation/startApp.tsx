import { useState } from 'react';
import { Navigation } from 'react-native-navigation';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createServices, type Services } from '../../app/createServices';
import type { Platform } from '../../app/Platform';
import { ScreenRoot } from '../../app/ScreenRoot';
import { SCREENS, TABS } from '../../app/screens';
import type { RouteName } from '../../core/Navigator';
import { useStore } from '../../core/Store';
import { buildScreenLayout, createNativeNavigator } from './createNativeNavigator';
import { DEFAULT_OPTIONS } from './navigationOptions';
import { createScreenTracker, type ScreenTracker } from './ScreenTracker';

function registerScreen(routeName: RouteName, services: Services, tracker: ScreenTracker): void {
  function NativeScreen({ componentId, params }: { componentId: string; params: object }) {
    const [navigator] = useState(() =>
      createNativeNavigator(services.core, tracker, componentId, routeName),
    );
    const visibleIds = useStore(tracker.visibleIds);
    return (
      <SafeAreaProvider>
        <ScreenRoot
          services={services}
          navigator={navigator}
          routeName={routeName}
          params={params}
          isUncovered={visibleIds.includes(componentId)}
          isFocused={visibleIds.at(-1) === componentId}
        />
      </SafeAreaProvider>
    );
  }
  Navigation.registerComponent(routeName, () => NativeScreen);
}

export function startApp(platform: Platform): void {
  // The services start at once, because a notification action launches iOS apps without a screen.
  const services = createServices(platform);
  const tracker = createScreenTracker();
  for (const routeName of Object.keys(SCREENS) as RouteName[])
    registerScreen(routeName, services, tracker);

  // Android calls this listener again for each new activity.
  Navigation.events().registerAppLaunchedListener(() => {
    const children = TABS.map(({ routeName, title, icon }) => ({
      stack: {
        children: [buildScreenLayout(routeName, {})],
        options: { bottomTab: { text: title, icon, testID: `tab-${routeName}` } },
      },
    }));
    tracker.selectedTabIndex.set(0);
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    Navigation.setRoot({ root: { bottomTabs: { children } } }).catch((cause: unknown) =>
      platform.logError('setRoot failed', cause),
    );
  });
}
