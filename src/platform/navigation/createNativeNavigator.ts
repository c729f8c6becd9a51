import { BackHandler } from 'react-native';
import { type Layout, Navigation } from 'react-native-navigation';
import { SCREENS } from '../../app/screens';
import type { Core } from '../../core/Core';
import type { Navigator, RouteName } from '../../core/Navigator';
import { throttleTaps } from '../../core/throttleTaps';
import { PRESENTATION_OPTIONS } from './navigationOptions';
import { getTabIndex, type ScreenTracker } from './ScreenTracker';

export function buildScreenLayout(routeName: RouteName, params: object): Layout {
  const options = PRESENTATION_OPTIONS[SCREENS[routeName].presentation];
  return { component: { name: routeName, passProps: { params }, options } };
}

/** Commands are never awaited: on iOS 26 the promises of `push` and `pop` may not resolve. */
export function createNativeNavigator(
  core: Core,
  tracker: ScreenTracker,
  componentId: string,
  ownRouteName: RouteName,
): Navigator {
  const logFailure = (cause: unknown) =>
    core.logError(`Navigation from ${ownRouteName} failed`, cause);

  function openScreen(routeName: RouteName, params: object): void {
    const { presentation } = SCREENS[routeName];
    const screen = buildScreenLayout(routeName, params);
    if (presentation === 'tab') {
      const currentTabIndex = getTabIndex(routeName);
      tracker.selectedTabIndex.set(currentTabIndex);
      Navigation.mergeOptions(componentId, { bottomTabs: { currentTabIndex } });
    } else if (presentation === 'push') {
      Navigation.push(componentId, screen).catch(logFailure);
    } else {
      // A modal has its own stack, so that it can push screens.
      Navigation.showModal(
        presentation === 'modal' ? { stack: { children: [screen] } } : screen,
      ).catch(logFailure);
    }
  }

  function closeScreen(): void {
    const isPushed = SCREENS[ownRouteName].presentation === 'push';
    (isPushed ? Navigation.pop(componentId) : Navigation.dismissModal(componentId)).catch(
      logFailure,
    );
  }

  return {
    openScreen: throttleTaps(core.clock.getNowMs, openScreen),
    closeScreen: throttleTaps(core.clock.getNowMs, closeScreen),
    interceptBack(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
