import { launchTestApp } from '../support/TestApp';

let app;
let itemId;
beforeEach(async () => {
  app = await launchTestApp();
  itemId = await app.startFood('steak', { label: 'Sam' });
});

const listSoundNames = () => app.audio.playAlarmSound.mock.calls.map(([soundName]) => soundName);

async function countSoundsDuring(seconds) {
  app.audio.playAlarmSound.mockClear();
  await app.advanceSeconds(seconds);
  return listSoundNames().length;
}

it('does not sound before the deadline', async () => {
  expect(await countSoundsDuring(239.999)).toBe(0);
});

it('uses a different sound for flip, ready and overdone', async () => {
  await app.advanceSeconds(240);
  app.services.grill.items.flipItem(itemId);
  await app.advanceSeconds(340);
  expect([...new Set(listSoundNames())]).toEqual(['alarm_flip', 'alarm_ready', 'alarm_overdone']);
});

it('is audible at the lowest volume', async () => {
  app.services.settings.alarmVolume.set(0);
  await app.advanceSeconds(240);
  expect(app.audio.playAlarmSound).toHaveBeenCalledWith('alarm_flip', 0.25);
});

it.each([
  [true, 1],
  [false, 0],
])('with shouldVibrate %s vibrates %i times', async (shouldVibrate, expected) => {
  app.services.settings.shouldVibrate.set(shouldVibrate);
  await app.advanceSeconds(240);
  expect(app.audio.vibrateAlarm).toHaveBeenCalledTimes(expected);
});

it.each([
  [true, [["Flip Sam's steak", 1]]],
  [false, []],
])('with shouldSpeakAlerts %s speaks %j', async (shouldSpeakAlerts, expected) => {
  app.services.settings.shouldSpeakAlerts.set(shouldSpeakAlerts);
  await app.advanceSeconds(270);
  expect(app.audio.speakText.mock.calls).toEqual(expected);
});

describe('a ringing alarm', () => {
  beforeEach(() => app.advanceSeconds(240));

  it('repeats every 3 s', async () => {
    expect(await countSoundsDuring(9)).toBe(3);
  });

  it('stops after 2 minutes', async () => {
    await app.advanceSeconds(120);
    expect(await countSoundsDuring(100)).toBe(0);
  });

  it('is announced to a screen reader once', async () => {
    await app.advanceSeconds(60);
    expect(app.device.announceText.mock.calls).toEqual([['Flip Steak · Sam']]);
  });

  it.each(['flipItem', 'extendItem', 'pauseItem', 'takeOffItem', 'removeItem'])(
    'stops on %s',
    async (methodName) => {
      app.services.grill.items[methodName](itemId);
      expect(await countSoundsDuring(30)).toBe(0);
      expect(app.audio.stopAlarmOutput).toHaveBeenCalledTimes(1);
    },
  );

  it('stops when silenced', async () => {
    app.services.alarms.silenceAlarms();
    expect(await countSoundsDuring(30)).toBe(0);
  });

  it('leaves its item due when silenced', () => {
    app.services.alarms.silenceAlarms();
    expect(app.getItem(itemId).state).toBe('flip_due');
  });

  it('does not sound again after a pause and a resume', async () => {
    app.services.grill.items.pauseItem(itemId);
    await app.advanceSeconds(60);
    app.services.grill.items.resumeItem(itemId);
    expect(await countSoundsDuring(30)).toBe(0);
  });

  it('does not sound again after a restart', async () => {
    await app.restartProcess();
    await app.advanceSeconds(30);
    expect(listSoundNames()).toHaveLength(1);
  });
});

it('keeps ringing for a second due item', async () => {
  await app.startFood('ribeye');
  await app.advanceSeconds(240);
  app.services.grill.items.flipItem(itemId);
  expect(await countSoundsDuring(3)).toBe(1);
});
