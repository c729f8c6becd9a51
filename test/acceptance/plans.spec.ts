import { expect } from '@playwright/test';
import { addStep, openNewPlan, setEatAtTime, tapButtonAfterSeconds } from '../plans/planPages';
import { test } from '../support/PreviewPage';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await openNewPlan(app);
});

test('check 8: steps of 20 and 15 minutes with 5 of rest start at 18:20 for 19:00', async ({
  app,
}) => {
  await addStep(app, 'Sausages');
  await addStep(app, 'Chicken breast');
  await setEatAtTime(app, '19:00');
  await expect(app.screen.getByTestId('time-Start cooking')).toHaveText('18:20');
});

test('check 9: "Took it off" starts the next step, and the last one ends in dinner', async ({
  app,
}) => {
  await app.fillField('Name', 'Supper');
  for (const foodName of ['Steak', 'Salmon', 'Zucchini']) await addStep(app, foodName);
  await app.tapButton('Save');
  await app.tapButton('Run Supper');

  await app.tapButton('Took it off');
  await app.skipSeconds(10);
  await expect(app.screen.getByTestId('current-step')).toHaveText(/Salmon4:50/);
  await expect(app.screen.getByTestId('next-step')).toContainText('Zucchini');

  await app.tapButton('Took it off');
  await tapButtonAfterSeconds(app, 10, 'Took it off');
  await expect(app.getText('Dinner is ready')).toBeVisible();
});
