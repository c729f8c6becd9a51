import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../support/renderScreen';
import { launchFoldableApp } from './launchFoldableApp';
import { buildTentReading, FLAT_READING } from './readings';

/** Returns Home's navigator after the Distance View was open during a tent posture and closed. */
async function closeDistanceViewInTent(app) {
  renderScreen(app, 'distance');
  await act(() => app.holdReading(buildTentReading()));
  screen.unmount();
  return renderScreen(app, 'home');
}

test('the tent posture opens the Distance View', async () => {
  const app = await launchFoldableApp();
  const { openScreen } = renderScreen(app, 'home');
  await act(() => app.holdReading(buildTentReading()));
  expect(openScreen.mock.calls).toEqual([['distance', { isOpenedByPosture: true }]]);
});

test('a closed Distance View stays closed during the same tent posture', async () => {
  const app = await launchFoldableApp();
  const { openScreen } = await closeDistanceViewInTent(app);
  await act(() => app.holdReading(buildTentReading({ angleDegrees: 65 })));
  expect(openScreen).not.toHaveBeenCalled();
});

test('the next tent posture opens the Distance View again', async () => {
  const app = await launchFoldableApp();
  const { openScreen } = await closeDistanceViewInTent(app);
  await act(() => app.holdReading(FLAT_READING));
  await act(() => app.holdReading(buildTentReading()));
  expect(openScreen).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with isOpenedByPosture %s, unfolding closes the view %d times',
  async (isOpenedByPosture, expected) => {
    const app = await launchFoldableApp(buildTentReading());
    const { closeScreen } = renderScreen(app, 'distance', { isOpenedByPosture });
    await act(() => app.holdReading(FLAT_READING));
    expect(closeScreen).toHaveBeenCalledTimes(expected);
  },
);
