import { useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenRoot } from '../../src/app/ScreenRoot';
import { SCREENS } from '../../src/app/screens';
import { useStore } from '../../src/core/Store';
import { ControlPanel } from './ControlPanel';
import type { Preview } from './createPreview';
import type { PreviewNavigation, PreviewRoute } from './PreviewNavigation';
import { PreviewTabBar, TAB_BAR_HEIGHT } from './PreviewTabBar';

interface Props {
  preview: Preview;
  navigation: PreviewNavigation;
}

function PreviewScreen({
  preview,
  navigation,
  route,
  isUncovered,
  isFocused,
}: Props & { route: PreviewRoute; isUncovered: boolean; isFocused: boolean }) {
  const { routeName, params, navigator } = route;
  const viewport = useStore(preview.viewport);
  const isTab = SCREENS[routeName].presentation === 'tab';
  const { frame, insets } = useMemo(() => {
    const height = viewport.height - (isTab ? TAB_BAR_HEIGHT + viewport.insets.bottom : 0);
    return {
      frame: { x: 0, y: 0, width: viewport.width, height },
      insets: isTab ? { ...viewport.insets, bottom: 0 } : viewport.insets,
    };
  }, [viewport, isTab]);

  return (
    <div
      className="screen"
      data-focused={isFocused}
      inert={isUncovered && !isFocused}
      aria-hidden={!isFocused}
      style={{
        contentVisibility: isUncovered ? 'visible' : 'hidden',
        paddingBottom: isTab ? viewport.insets.bottom : 0,
      }}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <ScreenRoot
            services={preview.services}
            {...{ routeName, params, navigator, isUncovered, isFocused }}
          />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {isTab && (
        <PreviewTabBar
          selectedRouteName={routeName}
          onSelect={(tabName) => navigation.openScreen(tabName, {})}
        />
      )}
    </div>
  );
}

export function PreviewApp({ preview, navigation }: Props) {
  const { width, height } = useStore(preview.viewport);
  const hasFrame = useStore(preview.hasFrame);
  const isInBackground = useStore(preview.appState) === 'background';
  const routes = [...useStore(navigation.tabs), ...useStore(navigation.stack)];
  const topOpaqueIndex = routes.findLastIndex(
    ({ routeName }) => SCREENS[routeName].presentation !== 'sheet',
  );

  return (
    <>
      <main
        className={hasFrame ? 'framed' : undefined}
        inert={isInBackground}
        style={{ width, height }}
      >
        {routes.map((route, index) => (
          <PreviewScreen
            key={route.key}
            preview={preview}
            navigation={navigation}
            route={route}
            isUncovered={index >= topOpaqueIndex}
            isFocused={index === routes.length - 1}
          />
        ))}
      </main>
      {hasFrame && <ControlPanel preview={preview} />}
    </>
  );
}
