import { HOUR_MS } from '../../src/core/duration';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { launchPlanApp } from './planFixtures';

const STEPS = ['shrimp', 'sausages', 'steak'];

let app;
beforeEach(async () => {
  app = await launchPlanApp();
});

const listPutOnAlarms = () => app.listAlarmTimes(/^Put/);

async function putOnStepsAt(time) {
  await app.advanceClockTo(time);
  const { eventQueue } = app.services;
  eventQueue.confirmEvents(eventQueue.get().filter(({ kind }) => kind === 'put_on'));
  await app.flushTasks();
}

describe('with an eat-at time of 19:00', () => {
  beforeEach(() => app.runPlan(STEPS, { mode: 'together', eatAt: '19:00' }));

  it('schedules an alarm for each step', () => {
    expect(listPutOnAlarms()).toEqual([
      '18:40 Put Sausages on',
      '18:47 Put Steak on',
      '18:55 Put Shrimp on',
    ]);
  });

  it('keeps only the "Light the grill" reminder while it waits for the first step', () => {
    expect(app.listAlarmTimes(/Light|Start/)).toEqual(['18:25 Light the grill']);
  });

  it('cancels "Light the grill" when the first step goes on', async () => {
    await putOnStepsAt('18:00');
    expect(app.listAlarmTimes(/Light/)).toEqual([]);
  });

  it('presents each alarm in the background', async () => {
    await app.advanceClockTo('18:30');
    await app.setAppState('background');
    await app.advanceClockTo('18:56');
    expect(app.listPresentedAlarms()).toEqual([
      ['Put Sausages on', 6000],
      ['Put Steak on', 6420],
      ['Put Shrimp on', 6900],
    ]);
  });

  it('starts a step only when it is confirmed', async () => {
    await app.advanceClockTo('18:41');
    expect(app.listGrillFoods()).toEqual([]);
    await app.confirmNextEvent();
    expect(app.listGrillFoods()).toEqual(['sausages']);
  });

  it('postpones the pending steps and dinner when a step goes on late', async () => {
    await putOnStepsAt('18:43');
    expect(listPutOnAlarms()).toEqual(['18:50 Put Steak on', '18:58 Put Shrimp on']);
    expect(app.getDinnerTime()).toBe('19:03');
  });

  it('postpones the pending steps and dinner when a step is extended', async () => {
    await putOnStepsAt('18:40');
    app.services.grill.items.extendItem(app.getFirstItem().id);
    await app.flushTasks();
    expect(listPutOnAlarms()).toEqual(['18:48 Put Steak on', '18:56 Put Shrimp on']);
    expect(app.getDinnerTime()).toBe('19:01');
  });

  it('advances the pending steps when the first step goes on early', async () => {
    await putOnStepsAt('18:30');
    expect(listPutOnAlarms()).toEqual(['18:37 Put Steak on', '18:45 Put Shrimp on']);
  });

  it('offers only the first of several overdue steps', async () => {
    await app.advanceClockTo('18:50');
    expect(app.services.eventQueue.get()).toMatchObject([
      { kind: 'put_on', subject: 'Sausages', isDue: true },
    ]);
  });

  it('projects dinner from the current time while a step is overdue', async () => {
    await app.advanceClockTo('18:45');
    expect(app.getDinnerTime()).toBe('19:05');
  });

  it('does not ring a silenced alarm again after a restart', async () => {
    await app.advanceClockTo('18:40:30');
    app.services.alarms.silenceAlarms();
    await app.restartProcess();
    expect(app.services.alarms.ringingAlarms.get()).toEqual([]);
  });

  it('keeps a step pending when the grill is full', async () => {
    await app.advanceClockTo('18:40');
    for (const foodId of TWELVE_FOOD_IDS) await app.startFood(foodId);
    await app.confirmNextEvent();
    expect(app.getToast().message).toBe('Grill is full');
    expect(app.listEventKinds()[0]).toBe('put_on');
  });

  it('follows a change of the wall clock before the first step', async () => {
    await app.shiftWallClockInBackground(HOUR_MS);
    expect(listPutOnAlarms()[0]).toBe('18:40 Put Sausages on');
  });

  it('keeps the intervals between steps when the wall clock changes while cooking', async () => {
    await putOnStepsAt('18:40');
    await app.shiftWallClockInBackground(-HOUR_MS);
    expect(listPutOnAlarms()).toEqual(['17:47 Put Steak on', '17:55 Put Shrimp on']);
  });
});

describe('without an eat-at time', () => {
  it('times the steps from the start of the run', async () => {
    await app.runPlan(STEPS, { mode: 'together' });
    expect(listPutOnAlarms()).toEqual(['17:07 Put Steak on', '17:15 Put Shrimp on']);
  });

  it('makes the first step due without ringing', async () => {
    await app.runPlan(STEPS, { mode: 'together' });
    expect(app.services.eventQueue.get()).toMatchObject([{ subject: 'Sausages', isDue: true }]);
    expect(app.audio.playAlarmSound).not.toHaveBeenCalled();
  });

  it('gives steps of equal length one alarm', async () => {
    await app.runPlan(['sausages', 'burger', 'salmon'], { mode: 'together' });
    expect(listPutOnAlarms()).toEqual(['17:10 Put Burger and Salmon on']);
  });

  it('starts steps of equal length with one confirmation', async () => {
    await app.runPlan(['burger', 'shrimp', 'salmon'], { mode: 'together' });
    await app.confirmNextEvent();
    expect(app.listGrillFoods()).toEqual(['burger', 'salmon']);
  });
});

it('schedules the alarms on iOS', async () => {
  app = await launchPlanApp({ os: 'ios' });
  await app.runPlan(STEPS, { mode: 'together', eatAt: '19:00' });
  await app.setAppState('background');
  expect(listPutOnAlarms()).toEqual(
    expect.arrayContaining(['18:40 Put Sausages on', '18:47 Put Steak on', '18:55 Put Shrimp on']),
  );
});
