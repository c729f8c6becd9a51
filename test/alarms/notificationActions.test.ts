import { launchPlanApp } from '../plans/planFixtures';
import { listFirstAlarms } from '../support/listFirstAlarms';
import { launchTestApp } from '../support/TestApp';

describe.each(['android', 'ios'])('on %s, without JavaScript running', (os) => {
  let app;
  let itemId;
  beforeEach(async () => {
    app = await launchTestApp({ os });
    itemId = await app.startFood('steak');
    await app.terminateProcess();
  });

  async function selectActionAfter(seconds, type) {
    await app.advanceSeconds(seconds);
    await app.selectNotificationAction(type);
  }

  it.each([
    [250, 490],
    [300, 528],
  ])('Flipped at %i s schedules ready at %i s', async (flipSeconds, readySeconds) => {
    await selectActionAfter(flipSeconds, 'flip');
    expect(app.listScheduledAlarms()).toEqual([
      ['Steak is ready', readySeconds],
      ['Steak is overdone', 576],
    ]);
  });

  it('+1 min and then Flipped schedule the extended ready time', async () => {
    await selectActionAfter(250, 'extend');
    await selectActionAfter(60, 'flip');
    expect(app.listScheduledAlarms()).toEqual([
      ['Steak is ready', 550],
      ['Steak is overdone', 648],
    ]);
  });

  it('Took it off schedules only the end of the rest', async () => {
    await selectActionAfter(240, 'flip');
    await selectActionAfter(250, 'take_off');
    expect(app.listScheduledAlarms()).toEqual([['Steak is ready to serve', 790]]);
  });

  it('the next launch computes the alarms that native code had scheduled', async () => {
    await selectActionAfter(250, 'extend');
    await selectActionAfter(70, 'flip');
    const expectedAlarms = app.listScheduledAlarms();
    await app.advanceSeconds(100);
    await app.launchProcess();
    expect(listFirstAlarms(app)).toEqual(expectedAlarms);
  });

  it('an action applies once although its removal from the queue is lost', async () => {
    await selectActionAfter(250, 'extend');
    jest
      .spyOn(app.alarmSystem.nativeModule, 'removeQueuedAlarmActions')
      .mockImplementation(() => {});
    await app.launchProcess();
    await app.restartProcess();
    expect(app.getItem(itemId).totalTargetMs).toBe(540_000);
  });

  it('an action stays queued until its effect is stored', async () => {
    await selectActionAfter(250, 'extend');
    app.database.faults.shouldFailWrites = true;
    await app.launchProcess();
    await app.terminateProcess();
    app.database.faults.shouldFailWrites = false;
    await app.launchProcess();
    expect(app.getItem(itemId).totalTargetMs).toBe(540_000);
  });

  it('a tap on the notification does not ring again in the app', async () => {
    await selectActionAfter(245, 'silence');
    await app.launchProcess();
    expect(app.audio.playAlarmSound).not.toHaveBeenCalled();
  });
});

describe.each(['android', 'ios'])('on %s, Flipped in the background', (os) => {
  let app;
  beforeEach(async () => {
    app = await launchTestApp({ os });
    await app.startFood('steak');
    await app.advanceSeconds(241);
    await app.setAppState('background');
    await app.advanceSeconds(20);
    await app.selectNotificationAction('flip');
  });

  it('ends a ringing alarm', () => {
    expect(app.services.alarms.ringingAlarms.get()).toEqual([]);
  });

  it('replaces the flip alarm with the ready alarm', () => {
    expect(app.listScheduledAlarms()[0]).toEqual(['Steak is ready', 501]);
  });
});

it('does not ring again for a plan step whose alarm native code presented', async () => {
  const app = await launchPlanApp();
  await app.runPlan(['shrimp', 'corn']);
  await app.terminateProcess();
  await app.advanceSeconds(300);
  await app.selectNotificationAction('take_off');
  await app.advanceSeconds(185);
  expect(app.listPresentedAlarms().at(-1)).toEqual(['Flip Corn', 480]);

  await app.launchProcess();

  expect(app.audio.playAlarmSound).not.toHaveBeenCalled();
});
