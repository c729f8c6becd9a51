import { SCREENS, TABS } from '../../src/app/screens';
import type { Navigator, RouteName } from '../../src/core/Navigator';
import { createStore } from '../../src/core/Store';

export interface PreviewRoute {
  key: number;
  routeName: RouteName;
  params: object;
  navigator: Navigator;
}

export type PreviewNavigation = ReturnType<typeof createPreviewNavigation>;

/** The visited tabs, selected tab last, and one stack of screens above them. */
export function createPreviewNavigation() {
  let nextKey = 0;
  let backHandlers: (() => void)[] = [];
  const tabs = createStore([createRoute(TABS[0].routeName, {})]);
  const stack = createStore<PreviewRoute[]>([]);

  function openScreen(routeName: RouteName, params: object): void {
    if (SCREENS[routeName].presentation !== 'tab')
      return stack.set([...stack.get(), createRoute(routeName, params)]);
    const tab =
      tabs.get().find((route) => route.routeName === routeName) ?? createRoute(routeName, params);
    tabs.set([...tabs.get().filter((route) => route !== tab), tab]);
  }

  function interceptBack(handler: () => void) {
    backHandlers = [...backHandlers, handler];
    return () => void (backHandlers = backHandlers.filter((other) => other !== handler));
  }

  function createRoute(routeName: RouteName, params: object): PreviewRoute {
    const key = nextKey++;
    const closeScreen = () => stack.set(stack.get().filter((route) => route.key !== key));
    return { key, routeName, params, navigator: { openScreen, closeScreen, interceptBack } };
  }

  /** Does what Android's back button does. */
  function pressBack(): void {
    const handleBack = backHandlers.at(-1) ?? stack.get().at(-1)?.navigator.closeScreen;
    handleBack?.();
  }

  return { tabs, stack, openScreen, pressBack };
}
