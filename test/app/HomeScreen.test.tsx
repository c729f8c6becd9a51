import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScreenRoot } from '../../src/app/ScreenRoot';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { layOutGrate } from '../support/layOutGrate';
import { pressButton } from '../support/pressControl';
import { launchTestApp } from '../support/TestApp';

let app;
let handleCommit;

async function renderHome({
  os = 'android',
  foodIds = ['steak'],
  permissions = {},
  isUncovered = true,
} = {}) {
  app = await launchTestApp({ os });
  Object.assign(app.alarmSystem.permissions, permissions);
  for (const foodId of foodIds) {
    await app.startFood(foodId);
    await app.advanceSeconds(0.37);
  }
  handleCommit = jest.fn();
  render(
    <Profiler id="home" onRender={handleCommit}>
      <ScreenRoot
        services={app.services}
        navigator={{}}
        routeName="home"
        params={{}}
        isUncovered={isUncovered}
        isFocused
      />
    </Profiler>,
  );
  layOutGrate();
  handleCommit.mockClear();
}

/** Uses one `act` per 100 ms, because React batches the updates of an `act` into one commit. */
async function advanceSecondsInSteps(seconds) {
  for (let step = 0; step < seconds * 10; step++) await act(() => app.advanceSeconds(0.1));
}

describe('with 12 items cooking', () => {
  it('commits once per second', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS });
    await advanceSecondsInSteps(5);
    expect(handleCommit).toHaveBeenCalledTimes(5);
  });

  it('does not commit while it is covered', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS, isUncovered: false });
    await advanceSecondsInSteps(5);
    expect(handleCommit).not.toHaveBeenCalled();
  });

  it('does not write to the database on a tick', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS });
    const expectedCount = app.database.getWriteCount();
    await advanceSecondsInSteps(5);
    expect(app.database.getWriteCount()).toBe(expectedCount);
  });
});

it('moves a card through an accessibility action', async () => {
  await renderHome();
  const [{ id, slotIndex }] = app.services.grill.items.get();
  fireEvent(screen.getByTestId('grill-item'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveForward' },
  });
  expect(app.getItem(id).slotIndex).toBe(slotIndex + 1);
});

it.each([
  [{ allowsNotifications: false }, 'openNotificationSettings'],
  [{ alarmClockAccess: 'denied' }, 'requestAlarmClockAccess'],
])('links the banner for %o to %s', async (permissions, methodName) => {
  await renderHome({ permissions });
  const openSetting = jest.spyOn(app.alarmSystem.nativeModule, methodName);
  await pressButton(app, 'Allow in system settings');
  expect(openSetting).toHaveBeenCalledTimes(1);
});

it('shows the banner on the next foreground after the permission is revoked', async () => {
  const bannerText = 'Alarms only sound while the app is open';
  await renderHome();
  expect(screen.queryByText(bannerText)).toBeNull();
  await act(app.revokeNotificationPermission);
  expect(screen.getByText(bannerText)).toBeOnTheScreen();
});

describe('the silent mode offer on iOS', () => {
  beforeEach(() => renderHome({ os: 'ios' }));

  it('enables the setting', async () => {
    await pressButton(app, 'Turn on');
    expect(app.services.settings.shouldRingInSilentMode.get()).toBe(true);
  });

  it('does not return after it is declined', async () => {
    await pressButton(app, 'Not now');
    await pressButton(app, 'Start Burger');
    expect(screen.queryByText('Ring in silent mode too?')).toBeNull();
  });
});

it('extends every item of the next-action bar with +1 min', async () => {
  await renderHome({ foodIds: ['steak', 'zucchini'] });
  await act(() => app.advanceSeconds(245));
  await pressButton(app, '+1 min for Steak and Zucchini');
  expect(app.services.grill.items.get()).toMatchObject([
    { state: 'cooking' },
    { state: 'cooking' },
  ]);
});
