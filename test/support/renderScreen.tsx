import { render } from '@testing-library/react-native';
import { ScreenRoot } from '../../src/app/ScreenRoot';

/** Renders one screen of a test app, and returns the mock of its navigator. */
export function renderScreen(app, routeName, params = {}) {
  const navigator = {
    openScreen: jest.fn(),
    closeScreen: jest.fn(),
    interceptBack: jest.fn(() => () => {}),
  };
  render(
    <ScreenRoot
      services={app.services}
      navigator={navigator}
      routeName={routeName}
      params={params}
      isUncovered
      isFocused
    />,
  );
  return navigator;
}
