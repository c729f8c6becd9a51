import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenRoot } from '../../src/app/ScreenRoot';
import { layOutGrate } from '../support/layOutGrate';
import { launchTestApp } from '../support/TestApp';

const navigator = { interceptBack: () => () => {} };
let services;

function buildScreen(isFocused) {
  const props = { services, navigator, isFocused, params: {} };
  return <ScreenRoot routeName="game" isUncovered {...props} />;
}

beforeEach(async () => {
  ({ services } = await launchTestApp());
  render(buildScreen(true));
  layOutGrate();
  fireEvent.press(screen.getByRole('button', { name: 'Ring the bell to start' }));
});

test('the bell starts the round', () => {
  expect(services.game.round.get().state).toBe('playing');
});

test('losing focus pauses the round', () => {
  screen.rerender(buildScreen(false));
  expect(services.game.round.get().state).toBe('paused');
});

test('closing the screen discards the round', () => {
  screen.unmount();
  expect(services.game.round.get().state).toBe('idle');
});
