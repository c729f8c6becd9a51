import { AppRegistry } from 'react-native';
import { useStore } from '../../src/core/Store';
import { createScreenTracker } from '../../src/platform/navigation/ScreenTracker';
import { CommandField } from './CommandField';

/** Lets the tests call `commands`, through a field on the topmost screen. */
export function registerCommands(commands) {
  const { visibleIds } = createScreenTracker();

  function ScreenWrapper({ initialProps, children }) {
    const isTopmost = useStore(visibleIds).at(-1) === initialProps.componentId;
    return (
      <>
        {children}
        {isTopmost && <CommandField commands={commands} />}
      </>
    );
  }

  AppRegistry.setWrapperComponentProvider(() => ScreenWrapper);
}
