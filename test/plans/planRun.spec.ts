import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';
import { COOKOUT, runPlan, seedPlans, SUPPER, tapButtonAfterSeconds } from './planPages';

test.beforeEach(({ app }) => app.openApp());

const getCurrentStep = (app) => app.screen.getByTestId('current-step');

test('advances one step on a double tap', async ({ app }) => {
  await runPlan(app, SUPPER);
  await app.getButton('Took it off').dblclick();
  await expect(getCurrentStep(app)).toContainText('Salmon');
});

test('returns to the previous step on Undo', async ({ app }) => {
  await runPlan(app, SUPPER);
  await tapButtonAfterSeconds(app, 60, 'Took it off');
  await app.tapButton('Undo');
  await expect(getCurrentStep(app)).toHaveText(/Steak3:00/);
});

test('counts down the rest of the previous step', async ({ app }) => {
  await runPlan(app, SUPPER);
  await app.tapButton('Took it off');
  await app.skipSeconds(60);
  await expect(app.screen.getByTestId('resting-item')).toHaveText(/Steak.*4:00/);
});

test('opens the restored run from Home after a reload', async ({ app }) => {
  await runPlan(app, SUPPER);
  await app.skipSeconds(60);
  await app.page.reload();
  await app.tapButton('Plan');
  await expect(getCurrentStep(app)).toHaveText(/Steak3:00/);
});

test('asks about the first run before starting a second', async ({ app }) => {
  await seedPlans(app, SUPPER);
  await runPlan(app, COOKOUT);
  await app.tapButton('Back');
  await app.tapButton('Run Sunday supper');
  await expect(app.getText('Saturday cookout is still running')).toBeVisible();
  await app.tapButton('Abandon and start');
  await expect(getCurrentStep(app)).toContainText('Steak');
});

test('leaves the food cooking when the run is abandoned', async ({ app }) => {
  await runPlan(app, SUPPER);
  for (const name of ['More', 'Abandon plan', 'Abandon']) await app.tapButton(name);
  await app.selectTab('Grill');
  await expect(app.getCard('Steak')).toBeVisible();
});

test('shows and silences the alarm of food that is not in the plan', async ({ app }) => {
  await app.startFoods(['shrimp']);
  await runPlan(app, SUPPER);
  await tapButtonAfterSeconds(app, 150, 'Silence');
  await expect(app.getButton('Silence')).toBeHidden();
  await expect(app.screen.getByTestId('other-event')).toContainText('Flip Shrimp');
});

test('has five foods rested at the eat-at time when followed punctually across a reload', async ({
  app,
}) => {
  async function confirmEvents(eventCount) {
    for (let index = 0; index < eventCount; index++) {
      const delayMs = await app.page.evaluate(() => {
        const { eventQueue, core } = preview.services;
        return eventQueue.get()[0].dueAtMs - core.clock.getNowMs();
      });
      // Two taps must be 400 ms apart, or the second counts as a double tap.
      await app.skipSeconds(Math.max(delayMs, 400) / 1000);
      await app.nextAction.getByRole('button').click();
    }
  }

  const foodIds = ['sausages', 'steak', 'corn', 'asparagus', 'shrimp'];
  await runPlan(app, { ...COOKOUT, steps: foodIds.map((foodId) => ({ foodId })) });
  await app.tapButton('Back');
  await app.selectTab('Grill');
  await confirmEvents(6);
  await app.page.reload();
  await app.nextAction.waitFor();
  while (await app.nextAction.isVisible()) await confirmEvents(1);

  const deviationsMs = await app.page.evaluate((eatAt) => {
    const { grill, core } = preview.services;
    return grill.restingItems
      .get()
      .map(({ restedAtMs }) =>
        Math.abs(core.clock.toWallMs(restedAtMs) - new Date(eatAt).getTime()),
      );
  }, COOKOUT.eatAt);
  expect(deviationsMs).toHaveLength(5);
  expect(Math.max(...deviationsMs)).toBeLessThanOrEqual(1000);
  await app.tapButton('Plan');
  await expect(app.getText('Dinner is ready')).toBeVisible();
});
