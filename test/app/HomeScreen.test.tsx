import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScreenRoot } from '../../src/app/ScreenRoot';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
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
  fireEvent(screen.getByTestId('grate').children[0], 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  handleCommit.mockClear();
}

async function advanceInSteps(seconds) {
  for (let step = 0; step < seconds * 10; step++) await act(() => app.advanceSeconds(0.1));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(app.flushTasks);
}

describe('with 12 items cooking', () => {
  it('commits once per second', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS });
    await advanceInSteps(5);
    expect(handleCommit).toHaveBeenCalledTimes(5);
  });

  it('does not commit while it is covered', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS, isUncovered: false });
    await advanceInSteps(5);
    expect(handleCommit).not.toHaveBeenCalled();
  });

  it('does not write to the database on a tick', async () => {
    await renderHome({ foodIds: TWELVE_FOOD_IDS });
    const expectedCount = app.database.getWriteCount();
    await advanceInSteps(5);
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
  await pressButton('Allow in system settings');
  expect(openSetting).toHaveBeenCalledTimes(1);
});

describe('the silent mode offer on iOS', () => {
  beforeEach(() => renderHome({ os: 'ios' }));

  it('turns the setting on', async () => {
    await pressButton('Turn on');
    expect(app.services.settings.shouldRingInSilentMode.get()).toBe(true);
  });

  it('does not return after it is declined', async () => {
    await pressButton('Not now');
    await pressButton('Start Burger');
    expect(screen.queryByText('Ring in silent mode too?')).toBeNull();
  });
});
