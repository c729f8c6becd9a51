import { HOUR_MS } from '../../src/core/duration';
import { formatItemTime } from '../../src/grill/item/itemDisplay';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { listFirstAlarms } from '../support/listFirstAlarms';
import { launchTestApp } from '../support/TestApp';

describe.each(['android', 'ios'])('on %s', (os) => {
  let app;
  let itemId;
  beforeEach(async () => {
    app = await launchTestApp({ os });
    itemId = await app.startFood('steak');
  });

  const countAlerts = () =>
    app.audio.playAlarmSound.mock.calls.length + app.presentedNotifications.length;

  it('schedules flip, check and overdone for an untouched steak', () => {
    expect(listFirstAlarms(app)).toEqual([
      ['Flip Steak', 240],
      ['Check Steak', 480],
      ['Steak is overdone', 576],
    ]);
  });

  it.each([
    [
      'flipItem',
      [
        ['Steak is ready', 480],
        ['Steak is overdone', 576],
      ],
    ],
    [
      'extendItem',
      [
        ['Flip Steak', 300],
        ['Check Steak', 540],
        ['Steak is overdone', 648],
      ],
    ],
    ['pauseItem', []],
    ['removeItem', []],
  ])('reschedules after %s', async (methodName, expected) => {
    await app.advanceSeconds(200);
    app.services.grill.items[methodName](itemId);
    await app.flushTasks();
    expect(listFirstAlarms(app)).toEqual(expected);
  });

  it('names the safe temperature in the ready notification of poultry', async () => {
    const chickenId = await app.startFood('chicken_breast');
    await app.advanceSeconds(450);
    app.services.grill.items.flipItem(chickenId);
    await app.flushTasks();
    expect(app.alarmSystem.pending.get()).toContainEqual(
      expect.objectContaining({
        title: 'Chicken breast is ready',
        body: "Check it's 74\u00a0°C inside.",
      }),
    );
  });

  it.each(['active', 'inactive', 'background'])(
    'alerts exactly once in the %s state',
    async (state) => {
      await app.setAppState(state);
      await app.advanceSeconds(241);
      await app.setAppState('active');
      expect(countAlerts()).toBe(1);
    },
  );

  it('shows +1:00 after JavaScript was suspended for 5:00', async () => {
    await app.setAppState('background');
    await app.advanceSeconds(300);
    await app.setAppState('active');
    expect(app.getItem(itemId).state).toBe('flip_due');
    expect(formatItemTime(app.getItem(itemId), app.services.core.ticker.get())).toBe('+1:00');
  });

  it('transfers a ringing alarm to the platform on entering the background', async () => {
    await app.advanceSeconds(241);
    await app.setAppState('background');
    await app.advanceSeconds(20);
    expect(app.presentedNotifications).toMatchObject([{ title: 'Flip Steak' }]);
  });

  it('does not transfer a silenced alarm to the platform', async () => {
    await app.advanceSeconds(241);
    app.services.alarms.silenceAlarms();
    await app.setAppState('background');
    await app.advanceSeconds(120);
    expect(app.presentedNotifications).toEqual([]);
  });

  it('alerts once, for the current state, about events that the platform did not present', async () => {
    await app.revokeNotificationPermission();
    await app.terminateProcess();
    await app.advanceSeconds(900);
    await app.launchProcess();
    expect(app.audio.playAlarmSound.mock.calls).toEqual([['alarm_overdone', 1]]);
  });

  it('detects a revoked permission on the next foreground', async () => {
    await app.revokeNotificationPermission();
    expect(app.services.alarms.permission.get()).toBe('denied');
  });

  it('still sounds in the app after the permission is revoked', async () => {
    await app.revokeNotificationPermission();
    await app.advanceSeconds(240);
    expect(app.audio.playAlarmSound).toHaveBeenCalledTimes(1);
  });

  it('restores 12 items after the process is terminated', async () => {
    for (const foodId of TWELVE_FOOD_IDS.slice(1)) await app.startFood(foodId);
    const expectedItems = app.services.grill.items.get();
    await app.restartProcess();
    expect(app.services.grill.items.get()).toEqual(expectedItems);
  });

  it('cancels alarms without an item at launch', async () => {
    app.database.executeStatement({ sql: 'DELETE FROM grill_items' });
    await app.restartProcess();
    expect(app.listScheduledAlarms()).toEqual([]);
  });

  it('presents a 6:00 alarm without JavaScript after a reboot at 1:00', async () => {
    await app.startFood('ribeye', { thickness: 'thick' });
    await app.advanceSeconds(60);
    await app.terminateProcess();
    app.manualClock.rebootDevice();
    await app.advanceSeconds(300);
    expect(app.listPresentedAlarms()).toContainEqual(['Flip Ribeye', 360]);
  });

  it.each([HOUR_MS, -HOUR_MS])(
    'moves the alarms with a wall clock change of %i ms',
    async (deltaMs) => {
      app.manualClock.shiftWallClock(deltaMs);
      await app.setAppState('background');
      expect(app.listScheduledAlarms()[0]).toEqual(['Flip Steak', 240 + deltaMs / 1000]);
    },
  );

  it('leaves no alarm for an item that is removed while a schedule call is pending', async () => {
    const { nativeModule } = app.alarmSystem;
    const { setAlarmSchedule } = nativeModule;
    let completeCall;
    jest.spyOn(nativeModule, 'setAlarmSchedule').mockImplementationOnce(async (json) => {
      await new Promise((resolve) => (completeCall = resolve));
      return setAlarmSchedule(json);
    });
    app.services.grill.items.extendItem(itemId);
    await app.flushTasks();

    app.services.grill.items.removeItem(itemId);
    await app.flushTasks();
    completeCall();
    await app.flushTasks();

    expect(app.listScheduledAlarms()).toEqual([]);
  });

  it('tells the user when scheduling fails', async () => {
    jest
      .spyOn(app.alarmSystem.nativeModule, 'setAlarmSchedule')
      .mockRejectedValue(new Error('ENOSPC'));
    await app.startFood('corn');
    expect(app.services.core.toast.get().message).toMatch('Couldn’t set background alarms');
  });
});
