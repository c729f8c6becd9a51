import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';
import { startApp } from '../../../src/platform/navigation/startApp';
import { launchTestApp } from '../../support/TestApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
  await app.terminateProcess();
  mockNativeComponents();
  render(<ApplicationMock entryPoint={() => startApp(app.createPlatform())} />);
  await act(app.flushTasks);
});

async function pressButtonAndAdvanceClock(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => app.advanceSeconds(1));
}

it('boots to Home', async () => {
  expect(await screen.findByRole('button', { name: 'Add food' })).toBeOnTheScreen();
});

it('shares the services between a modal and Home', async () => {
  await pressButtonAndAdvanceClock('Add food');
  await pressButtonAndAdvanceClock('Recent: Steak');
  await pressButtonAndAdvanceClock('Place and start');
  expect(screen.getByText('Flip Steak')).toBeOnTheScreen();
});

it('dismisses a modal', async () => {
  await pressButtonAndAdvanceClock('Add food');
  await pressButtonAndAdvanceClock('Close');
  expect(screen.queryByLabelText('Search foods')).toBeNull();
});

it('ticks on Home again after a modal closes', async () => {
  await pressButtonAndAdvanceClock('Start Steak');
  await pressButtonAndAdvanceClock('Add food');
  await pressButtonAndAdvanceClock('Close');
  expect(screen.getByText('3:57')).toBeOnTheScreen();
});
