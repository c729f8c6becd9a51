import { randomUUID } from 'node:crypto';
import { launchTestApp } from '../support/TestApp';

/** Returns the wall timestamp of `time`, such as "19:00", on the test app's first day. */
export const parseTime = (time) => new Date(`2027-06-05T${time}`).getTime();

const formatTime = (wallMs) => new Date(wallMs).toTimeString().slice(0, 8).replace(/:00$/, '');

/** The test app, with methods for plans. A step is a food id, or an object with `foodId`. */
export async function launchPlanApp(options = {}) {
  const app = await launchTestApp(options);

  function buildStep(description) {
    const { foodId, ...fields } =
      typeof description === 'string' ? { foodId: description } : description;
    const restMinutes = app.services.catalog.getFood(foodId).restSeconds / 60;
    return app.buildSelection(foodId, { id: randomUUID(), restMinutes, ...fields });
  }

  function buildPlan(steps, { eatAt = null, ...fields } = {}) {
    return {
      ...app.services.plans.editor.createDraft(),
      name: 'Dinner',
      eatAtWallMs: eatAt && parseTime(eatAt),
      steps: steps.map(buildStep),
      ...fields,
    };
  }

  async function savePlan(steps, fields = {}) {
    const plan = buildPlan(steps, fields);
    expect(app.services.plans.editor.savePlan(plan)).toEqual({ type: 'saved' });
    await app.flushTasks();
    return plan;
  }

  async function runPlan(steps, fields = {}) {
    const plan = await savePlan(steps, fields);
    app.services.plans.startRun(plan);
    await app.flushTasks();
    return plan;
  }

  return Object.assign(app, {
    buildPlan,
    savePlan,
    runPlan,
    getRun: () => app.services.plans.runner.get(),
    getFirstItem: () => app.services.grill.items.get()[0],
    listGrillFoods: () => app.services.grill.items.get().map(({ foodId }) => foodId),
    listEventKinds: () => app.services.eventQueue.get().map(({ kind }) => kind),
    advanceClockTo: (time) => app.manualClock.advanceMs(parseTime(time) - app.clock.getWallMs()),

    listPlans() {
      app.services.plans.loadNextPage();
      return app.services.plans.loadedPlans.get();
    },

    /** "18:40 Put Sausages on" for each scheduled notification whose title matches `pattern`. */
    listAlarmTimes: (pattern = /./) =>
      app.alarmSystem.pending
        .get()
        .filter(({ title }) => pattern.test(title))
        .map(({ title, fireAtWallMs }) => `${formatTime(fireAtWallMs)} ${title}`),

    getDinnerTime() {
      const { plans, core } = app.services;
      const { dinnerAtMs } = plans.runner.getSchedule(plans.runner.get(), core.clock.getNowMs());
      return formatTime(core.clock.toWallMs(dinnerAtMs));
    },

    async confirmNextEvent() {
      const { eventQueue } = app.services;
      eventQueue.confirmEvents(eventQueue.get().slice(0, 1));
      await app.flushTasks();
    },
  });
}
