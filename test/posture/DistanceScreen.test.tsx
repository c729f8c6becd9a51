import { act, screen } from '@testing-library/react-native';
import { colors } from '../../src/ui/theme';
import { launchPlanApp } from '../plans/planFixtures';
import { pressButton } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

let app;

const getHeadline = () => screen.getByTestId('headline');
const getTitle = () => screen.getByRole('heading');
const advanceSeconds = (seconds) => act(() => app.advanceSeconds(seconds));

async function openDistanceView(foodIds) {
  app = await launchTestApp();
  for (const foodId of foodIds) await app.startFood(foodId);
  renderScreen(app, 'distance');
}

test('counts down to the earliest event', async () => {
  await openDistanceView(['chicken_breast', 'steak']);
  await advanceSeconds(138);
  expect(getTitle()).toHaveTextContent('FLIP Steak');
  expect(getHeadline()).toHaveTextContent('1:42');
});

test('a tap shows the following event', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await pressButton(app, 'Show next timer');
  expect(getTitle()).toHaveTextContent('FLIP Chicken breast');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a tap on the last event shows the first', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await pressButton(app, 'Show next timer');
  await pressButton(app, 'Show next timer');
  expect(getTitle()).toHaveTextContent('FLIP Steak');
});

test('a newly due event replaces the selected one', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await pressButton(app, 'Show next timer');
  await advanceSeconds(240);
  expect(getTitle()).toHaveTextContent('Steak');
  expect(getHeadline()).toHaveTextContent('FLIP');
});

test('a due event stays in the footer while another is selected', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await advanceSeconds(240);
  await pressButton(app, 'Show next timer');
  expect(screen.getByText('Then flip Steak')).toBeOnTheScreen();
});

test.each([
  [240, 'flipDue'],
  [576, 'danger'],
])('after %d s the background is %s', async (seconds, colorName) => {
  await openDistanceView(['steak']);
  await advanceSeconds(seconds);
  expect(screen.getByTestId('distance-view')).toHaveStyle({ backgroundColor: colors[colorName] });
});

test('one button confirms every due flip', async () => {
  await openDistanceView(['steak', 'steak', 'chicken_breast']);
  await advanceSeconds(240);
  await pressButton(app, 'Flipped');
  expect(app.services.grill.items.get().map(({ flips }) => flips)).toEqual([1, 1, 0]);
});

test('ready poultry shows the temperature to verify', async () => {
  await openDistanceView(['chicken_breast']);
  await advanceSeconds(450);
  await pressButton(app, 'Flipped');
  await advanceSeconds(450);
  expect(screen.getByText(/74 °C inside/)).toBeOnTheScreen();
});

test('+1 min postpones the due event', async () => {
  await openDistanceView(['steak']);
  await advanceSeconds(240);
  await pressButton(app, '+1 min for Steak');
  expect(getHeadline()).toHaveTextContent('1:00');
});

test('Silence stops the alarm', async () => {
  await openDistanceView(['steak']);
  await advanceSeconds(240);
  await pressButton(app, 'Silence');
  expect(app.services.alarms.ringingAlarms.get()).toEqual([]);
});

test('Silence leaves the event due', async () => {
  await openDistanceView(['steak']);
  await advanceSeconds(240);
  await pressButton(app, 'Silence');
  expect(getHeadline()).toHaveTextContent('FLIP');
});

test('with all items paused, one button resumes them', async () => {
  await openDistanceView(['steak', 'corn']);
  const { items } = app.services.grill;
  await act(async () => items.get().forEach(({ id }) => items.pauseItem(id)));
  await pressButton(app, 'Resume');
  expect(items.get().map(({ state }) => state)).toEqual(['cooking', 'cooking']);
});

test('the empty state starts a recent food', async () => {
  await openDistanceView([]);
  await pressButton(app, 'Start Steak');
  expect(getHeadline()).toHaveTextContent('4:00');
});

test('the screen is kept awake only while the view is open', async () => {
  await openDistanceView([]);
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(true);
  screen.unmount();
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('counts down to a plan reminder', async () => {
  app = await launchPlanApp();
  await app.savePlan(['sausages', 'chicken_breast'], { eatAt: '19:00' });
  await app.advanceClockTo('18:00');
  renderScreen(app, 'distance');
  expect(getTitle()).toHaveTextContent('Light the grill');
  expect(getHeadline()).toHaveTextContent('5:00');
});
