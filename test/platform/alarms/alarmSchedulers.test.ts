import { TWELVE_FOOD_IDS } from '../../support/foodIds';
import { launchTestApp } from '../../support/TestApp';

let app;

describe('the iOS scheduler', () => {
  beforeEach(async () => {
    app = await launchTestApp({ os: 'ios' });
  });

  it('adds time-sensitive requests with the sound and the buttons of the alarm', async () => {
    const addRequest = jest.spyOn(app.alarmSystem.notificationLibrary, 'addNotificationRequest');
    await app.startFood('steak');
    expect(addRequest.mock.calls[0][0]).toMatchObject({
      title: 'Flip Steak',
      interruptionLevel: 'timeSensitive',
      sound: 'alarm_flip.wav',
      category: 'flip+extend',
    });
  });

  it('registers a category for the buttons of every template', async () => {
    const setCategories = jest.spyOn(
      app.alarmSystem.notificationLibrary,
      'setNotificationCategories',
    );
    await app.restartProcess();
    await app.startFood('sausages');
    const templates = Object.values(app.alarmSystem.getSchedule().groups[0].templates);
    const usedIds = templates.map(({ actions }) => actions.map(({ type }) => type).join('+'));
    expect(new Set(setCategories.mock.calls[0][0].map(({ id }) => id))).toEqual(new Set(usedIds));
  });

  it('rounds the fire date up to a whole second', async () => {
    await app.advanceSeconds(0.001);
    await app.startFood('steak');
    expect(app.listScheduledAlarms()[0]).toEqual(['Flip Steak', 241]);
  });

  it('keeps a due request that iOS has not delivered yet', async () => {
    await app.startFood('steak');
    const schedule = app.alarmSystem.getSchedule();
    const { timerMs, wallMs } = schedule.clockAnchor;
    const clockAnchor = { timerMs: timerMs + 240_020, wallMs: wallMs + 240_020 };
    await app.alarmSystem.createScheduler().setSchedule({ ...schedule, clockAnchor }, {});
    expect(app.listScheduledAlarms()[0]).toEqual(['Flip Steak', 240]);
  });

  it('repeats an alarm for 2 minutes', async () => {
    await app.startFood('steak');
    const flipAlarms = app.listScheduledAlarms().filter(([title]) => title === 'Flip Steak');
    expect(flipAlarms.map(([, seconds]) => seconds)).toEqual([240, 260, 280, 300, 320, 340]);
  });

  it('keeps the last alarm of 12 items within 64 requests', async () => {
    for (const foodId of TWELVE_FOOD_IDS) await app.startFood(foodId);
    expect(app.listScheduledAlarms()).toHaveLength(64);
    expect(app.listScheduledAlarms().at(-1)).toEqual([
      expect.stringMatching('overdone'),
      expect.any(Number),
    ]);
  });

  describe('with "Ring in silent mode"', () => {
    const listSystemAlarmTitles = () =>
      app.alarmSystem.getSchedule().systemAlarms.map(({ title }) => title);
    const listSoundNames = () => app.alarmSystem.pending.get().map(({ soundName }) => soundName);

    beforeEach(async () => {
      app.services.alarms.setRingInSilentMode(true);
      await app.startFood('steak');
    });

    it('schedules AlarmKit alarms on entering the background', async () => {
      await app.setAppState('background');
      expect(listSystemAlarmTitles()).toEqual(['Flip Steak', 'Check Steak', 'Steak is overdone']);
    });

    it('cancels them in the foreground', async () => {
      await app.setAppState('background');
      await app.setAppState('active');
      expect(listSystemAlarmTitles()).toEqual([]);
    });

    it('defers an AlarmKit alarm that follows another within a minute', async () => {
      await app.advanceSeconds(20);
      await app.startFood('ribeye');
      await app.setAppState('background');
      const [first, second] = app.alarmSystem.getSchedule().systemAlarms;
      expect(second).toMatchObject({
        title: 'Flip Ribeye',
        fireAtWallMs: first.fireAtWallMs + 60_000,
      });
    });

    it('shares one AlarmKit alarm between events within 10 s', async () => {
      await app.advanceSeconds(10);
      await app.startFood('ribeye');
      await app.setAppState('background');
      expect(listSystemAlarmTitles()).toEqual(['Flip Steak', 'Check Steak', 'Steak is overdone']);
    });

    it('silences the notifications that AlarmKit covers', async () => {
      await app.setAppState('background');
      expect(listSoundNames()).toEqual([null, null, null]);
    });

    it('keeps the notifications audible when AlarmKit rejects the alarms', async () => {
      app.alarmSystem.permissions.alarmClockAccess = 'denied';
      await app.setAppState('background');
      expect(listSoundNames()).not.toContain(null);
    });
  });
});

describe('the Android scheduler with exact alarms denied', () => {
  beforeEach(async () => {
    app = await launchTestApp({ os: 'android' });
    app.alarmSystem.permissions.alarmClockAccess = 'denied';
    await app.startFood('steak');
  });

  it('still schedules the alarms', () => {
    expect(app.listScheduledAlarms()[0]).toEqual(['Flip Steak', 240]);
  });

  it('reports the permission as inexact', () => {
    expect(app.services.alarms.permission.get()).toBe('inexact');
  });
});
