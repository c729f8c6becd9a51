import { Navigation } from 'react-native-navigation';
import { SCREENS, TABS } from '../../app/screens';
import type { RouteName } from '../../core/Navigator';
import { createStore, deriveStore } from '../../core/Store';

export type ScreenTracker = ReturnType<typeof createScreenTracker>;

/** Returns -1 for a screen that is not a tab. */
export function getTabIndex(routeName: string): number {
  return TABS.findIndex((tab) => tab.routeName === routeName);
}

function isSheet(routeName: string): boolean {
  return SCREENS[routeName as RouteName].presentation === 'sheet';
}

/** Follows the native navigation events. */
export function createScreenTracker() {
  const appearedScreens = createStore<{ componentId: string; componentName: string }[]>([]);
  const selectedTabIndex = createStore(0);
  const getOtherScreens = (componentId: string) =>
    appearedScreens.get().filter((screen) => screen.componentId !== componentId);

  const events = Navigation.events();
  events.registerComponentDidAppearListener((screen) =>
    appearedScreens.set([...getOtherScreens(screen.componentId), screen]),
  );
  events.registerComponentDidDisappearListener(({ componentId }) =>
    appearedScreens.set(getOtherScreens(componentId)),
  );
  events.registerBottomTabSelectedListener((event) => selectedTabIndex.set(event.selectedTabIndex));

  return {
    selectedTabIndex,
    /** Topmost last. On iOS 26 an unselected tab can report that it appeared, and never that it left. */
    visibleIds: deriveStore([appearedScreens, selectedTabIndex], () =>
      appearedScreens
        .get()
        .filter(({ componentName }) =>
          [-1, selectedTabIndex.get()].includes(getTabIndex(componentName)),
        )
        // After an unlock, Android reports a sheet before the screen under it.
        .sort((a, b) => Number(isSheet(a.componentName)) - Number(isSheet(b.componentName)))
        .map(({ componentId }) => componentId),
    ),
  };
}
