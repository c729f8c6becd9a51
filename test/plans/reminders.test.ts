import { HOUR_MS } from '../../src/core/duration';
import { launchPlanApp } from './planFixtures';

/** 40 minutes in total. */
const STEPS = ['sausages', 'chicken_breast'];

let app;

describe('a 40-minute plan for 19:00', () => {
  let plan;
  beforeEach(async () => {
    app = await launchPlanApp();
    plan = await app.savePlan(STEPS, { eatAt: '19:00' });
  });

  it('schedules both reminders', () => {
    expect(app.listAlarmTimes()).toEqual(['18:05 Light the grill', '18:20 Start cooking']);
  });

  it('lights a charcoal grill earlier and keeps the start time', async () => {
    app.services.settings.grillType.set('charcoal');
    await app.flushTasks();
    expect(app.listAlarmTimes()).toEqual(['17:50 Light the grill', '18:20 Start cooking']);
  });

  it('reschedules when the plan is edited', async () => {
    await app.savePlan(['sausages'], { id: plan.id, eatAt: '20:00' });
    expect(app.listAlarmTimes()).toEqual(['19:25 Light the grill', '19:40 Start cooking']);
  });

  it('reschedules when a cook time is adjusted', async () => {
    const { catalog } = app.services;
    catalog.timeAdjustments.setTimePercent(catalog.getFood('sausages'), 110);
    await app.flushTasks();
    expect(app.listAlarmTimes(/Start/)).toEqual(['18:18 Start cooking']);
  });

  it('cancels when the plan is deleted', async () => {
    app.services.plans.deletePlan(plan.id);
    await app.flushTasks();
    expect(app.listAlarmTimes()).toEqual([]);
  });

  it('keeps the times of day when the wall clock changes', async () => {
    await app.shiftWallClockInBackground(HOUR_MS);
    expect(app.listAlarmTimes()).toEqual(['18:05 Light the grill', '18:20 Start cooking']);
  });

  it('adds an event one hour before a reminder is due', async () => {
    await app.advanceClockTo('17:04:59');
    expect(app.listEventKinds()).toEqual([]);
    await app.advanceClockTo('17:05');
    expect(app.listEventKinds()).toEqual(['light_grill']);
  });

  it('starts the preheat when "Light the grill" is confirmed', async () => {
    await app.advanceClockTo('18:06');
    await app.confirmNextEvent();
    expect(app.listEventKinds()).toEqual(['preheat', 'start_plan']);
  });

  it('cancels "Light the grill" when the preheat is started directly', async () => {
    await app.advanceClockTo('18:00');
    app.services.grill.preheat.startPreheat();
    await app.flushTasks();
    expect(app.listAlarmTimes(/Light/)).toEqual([]);
  });

  it('starts the run when "Start cooking" is confirmed', async () => {
    await app.advanceClockTo('18:20');
    await app.confirmNextEvent();
    expect(app.getRun().planId).toBe(plan.id);
  });

  it('asks before "Start cooking" replaces another run', async () => {
    await app.advanceClockTo('18:20');
    await app.runPlan(['corn'], { name: 'Starter' });
    app.services.eventQueue.get().at(-1).onConfirm();
    expect(app.getRun().name).toBe('Starter');
    app.getToast().action.onPress();
    expect(app.getRun().planId).toBe(plan.id);
  });

  it('has no reminders after an early run has finished', async () => {
    const { plans, grill } = app.services;
    plans.startRun(plan);
    STEPS.forEach(() => grill.items.removeItem(app.getFirstItem().id));
    await app.restartProcess();
    expect(app.listAlarmTimes()).toEqual([]);
  });

  it('restores only the future reminders when the run is abandoned', async () => {
    await app.advanceClockTo('18:10');
    app.services.plans.startRun(plan);
    app.services.plans.endRun();
    expect(app.listEventKinds()).toEqual(['flip', 'start_plan']);
  });

  it('is silent at a launch after the eat-at time', async () => {
    app.alarmSystem.permissions.allowsNotifications = false;
    await app.terminateProcess();
    await app.advanceClockTo('19:00');
    await app.launchProcess();
    expect(app.listEventKinds()).toEqual([]);
    expect(app.audio.playAlarmSound).not.toHaveBeenCalled();
  });
});

it('omits a reminder that was already past when the plan was saved', async () => {
  app = await launchPlanApp();
  await app.savePlan(STEPS, { eatAt: '17:45' });
  expect(app.listEventKinds()).toEqual(['start_plan']);
});

it.each([
  ['2027-03-14', '19:00', '18:20'],
  ['2027-11-07', '19:00', '18:20'],
  ['2027-03-14', '03:10', '01:30'],
])('on the daylight saving day %s, starts a plan for %s at %s', async (date, eatAt, expected) => {
  app = await launchPlanApp({ now: `${date}T00:30` });
  await app.savePlan(STEPS, { eatAtWallMs: new Date(`${date}T${eatAt}`).getTime() });
  expect(app.listAlarmTimes(/Start/)).toEqual([`${expected} Start cooking`]);
});

it('sorts a due "Light the grill" before the countdown of a run that was started early', async () => {
  app = await launchPlanApp();
  await app.runPlan(['sausages'], { mode: 'together', eatAt: '19:00' });
  await app.advanceClockTo('18:25');
  expect(app.listEventKinds()).toEqual(['light_grill', 'put_on']);
});
