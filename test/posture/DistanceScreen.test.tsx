import { act, fireEvent, screen } from '@testing-library/react-native';
import { colors } from '../../src/ui/theme';
import { launchPlanApp } from '../plans/planFixtures';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

const tapButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const getHeadline = () => screen.getByTestId('headline');
const getTitle = () => screen.getByRole('heading');
const advanceSeconds = (app, seconds) => act(() => app.advanceSeconds(seconds));

async function openDistanceView(foodIds) {
  const app = await launchTestApp();
  for (const foodId of foodIds) await app.startFood(foodId);
  renderScreen(app, 'distance');
  return app;
}

test('counts down to the earliest event', async () => {
  const app = await openDistanceView(['chicken_breast', 'steak']);
  await advanceSeconds(app, 138);
  expect(getTitle()).toHaveTextContent('FLIP Steak');
  expect(getHeadline()).toHaveTextContent('1:42');
});

test('a tap shows the following event', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await tapButton('Show next timer');
  expect(getTitle()).toHaveTextContent('FLIP Chicken breast');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a tap on the last event shows the first', async () => {
  await openDistanceView(['steak', 'chicken_breast']);
  await tapButton('Show next timer');
  await tapButton('Show next timer');
  expect(getTitle()).toHaveTextContent('FLIP Steak');
});

test('a newly due event replaces the selected one', async () => {
  const app = await openDistanceView(['steak', 'chicken_breast']);
  await tapButton('Show next timer');
  await advanceSeconds(app, 240);
  expect(getTitle()).toHaveTextContent('Steak');
  expect(getHeadline()).toHaveTextContent('FLIP');
});

test('a due event stays in the footer while another is selected', async () => {
  const app = await openDistanceView(['steak', 'chicken_breast']);
  await advanceSeconds(app, 240);
  await tapButton('Show next timer');
  expect(screen.getByText('Then flip Steak')).toBeOnTheScreen();
});

test.each([
  [240, 'flipDue'],
  [576, 'danger'],
])('after %d s the background is %s', async (seconds, colorName) => {
  const app = await openDistanceView(['steak']);
  await advanceSeconds(app, seconds);
  expect(screen.getByTestId('distance-view')).toHaveStyle({ backgroundColor: colors[colorName] });
});

test('one button confirms every due flip', async () => {
  const app = await openDistanceView(['steak', 'steak', 'chicken_breast']);
  await advanceSeconds(app, 240);
  await tapButton('Flipped');
  expect(app.services.grill.items.get().map(({ flips }) => flips)).toEqual([1, 1, 0]);
});

test('ready poultry shows the temperature to verify', async () => {
  const app = await openDistanceView(['chicken_breast']);
  await advanceSeconds(app, 450);
  await tapButton('Flipped');
  await advanceSeconds(app, 450);
  expect(screen.getByText(/74 °C inside/)).toBeOnTheScreen();
});

test('+1 min postpones the due event', async () => {
  const app = await openDistanceView(['steak']);
  await advanceSeconds(app, 240);
  await tapButton('+1 min for Steak');
  expect(getHeadline()).toHaveTextContent('1:00');
});

test('Silence stops the alarm and leaves the event due', async () => {
  const app = await openDistanceView(['steak']);
  await advanceSeconds(app, 240);
  await tapButton('Silence');
  expect(app.services.alarms.ringingAlarms.get()).toEqual([]);
  expect(getHeadline()).toHaveTextContent('FLIP');
});

test('with all items paused, one button resumes them', async () => {
  const app = await openDistanceView(['steak', 'corn']);
  const { items } = app.services.grill;
  await act(async () => items.get().forEach(({ id }) => items.pauseItem(id)));
  await tapButton('Resume');
  expect(items.get().map(({ state }) => state)).toEqual(['cooking', 'cooking']);
});

test('the empty state starts a recent food', async () => {
  await openDistanceView([]);
  await tapButton('Start Steak');
  expect(getHeadline()).toHaveTextContent('4:00');
});

test('the screen is kept awake only while the view is open', async () => {
  const app = await openDistanceView([]);
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(true);
  screen.unmount();
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('counts down to a plan reminder', async () => {
  const app = await launchPlanApp();
  await app.savePlan(['sausages', 'chicken_breast'], { eatAt: '19:00' });
  await app.advanceTo('18:00');
  renderScreen(app, 'distance');
  expect(getTitle()).toHaveTextContent('Light the grill');
  expect(getHeadline()).toHaveTextContent('5:00');
});
