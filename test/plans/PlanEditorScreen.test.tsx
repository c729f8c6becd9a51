import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';
import { launchPlanApp, parseTime } from './planFixtures';

let app;
beforeEach(async () => {
  // Reanimated warns that the mocked ScrollView has no native view.
  jest.spyOn(console, 'warn').mockImplementation();
  app = await launchPlanApp();
});
afterEach(() => jest.restoreAllMocks());

const getDraft = () => app.services.plans.editor.draft.get();

describe('accessibility actions of a step', () => {
  it.each([
    ['Move up', ['salmon', 'steak', 'corn']],
    ['Move down', ['steak', 'corn', 'salmon']],
    ['Remove', ['steak', 'corn']],
  ])('applies "%s" without a drag', async (actionName, expected) => {
    const plan = await app.savePlan(['steak', 'salmon', 'corn']);
    renderScreen(app, 'planEditor', { planId: plan.id });
    fireEvent(screen.getByRole('button', { name: /^Salmon/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(getDraft().steps.map(({ foodId }) => foodId)).toEqual(expected);
  });
});

describe('the iOS time picker', () => {
  beforeEach(async () => {
    renderScreen(app, 'planEditor');
    await pressButton(app, /^Set a time to eat/);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(parseTime('19:15')),
    );
  });

  it('sets the eat-at time on confirmation', async () => {
    await pressButton(app, 'Set time');
    expect(getDraft().eatAtWallMs).toBe(parseTime('19:15'));
  });

  it('changes nothing on cancellation', async () => {
    await pressButton(app, 'Cancel');
    expect(getDraft().eatAtWallMs).toBeNull();
  });
});

describe('the Android time picker', () => {
  let openDialog;
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    renderScreen(app, 'planEditor');
    await pressButton(app, /^Set a time to eat/);
  });

  it('sets the eat-at time on confirmation', () => {
    act(() => openDialog.mock.lastCall[0].onValueChange({}, new Date(parseTime('19:15'))));
    expect(getDraft().eatAtWallMs).toBe(parseTime('19:15'));
  });

  it('opens again after a dismissal', async () => {
    act(() => openDialog.mock.lastCall[0].onDismiss());
    await pressButton(app, /^Set a time to eat/);
    act(() => openDialog.mock.lastCall[0].onDismiss());
    expect(openDialog).toHaveBeenCalledTimes(2);
  });
});
