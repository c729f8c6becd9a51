import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';
import {
  addStep,
  COOKOUT,
  editPlan,
  openNewPlan,
  seedPlans,
  setEatAtTime,
  SUPPER,
} from './planPages';

test.beforeEach(({ app }) => app.openApp());

test('reorders steps by dragging', async ({ app }) => {
  await editPlan(app, SUPPER);
  await addStep(app, 'Corn');
  const { mouse } = app.page;
  const handles = app.screen.getByTestId('drag-handle');
  // The list has just remounted, and ignores a press until it has measured and positioned its rows.
  await app.page.waitForFunction(() =>
    document.querySelector('[style*="position: absolute"] [data-testid="drag-handle"]'),
  );
  await handles.first().hover();
  const target = await handles.nth(2).boundingBox();
  await mouse.down();
  // The other rows fade once the drag is active.
  await app.page.waitForFunction(() =>
    [...document.querySelectorAll('div')].some(({ style }) => style.opacity === '0.5'),
  );
  await mouse.move(target.x + target.width / 2, target.y + target.height * 0.7, { steps: 20 });
  await mouse.up();
  await expect(app.screen.getByTestId('step-name')).toHaveText([
    'Salmon',
    'Zucchini',
    'Steak',
    'Corn',
  ]);
});

test('reorders steps from the menu', async ({ app }) => {
  await editPlan(app, SUPPER);
  await app.tapButton('Move or remove Zucchini');
  await app.tapButton('Move up');
  await expect(app.screen.getByTestId('step-name')).toHaveText(['Steak', 'Zucchini', 'Salmon']);
});

test('scrolls an added step into view', async ({ app }) => {
  await editPlan(app, COOKOUT);
  await addStep(app, 'Onion');
  await expect(app.getText('Onion')).toBeInViewport();
});

test('shows when each step of a together plan goes on', async ({ app }) => {
  await openNewPlan(app);
  for (const foodName of ['Sausages', 'Steak', 'Shrimp']) await addStep(app, foodName);
  await app.tapOption('Finish together');
  await setEatAtTime(app, '19:00');
  await expect(app.screen.getByTestId('plan-step')).toContainText([
    'on at 18:40',
    'on at 18:47',
    'on at 18:55',
  ]);
});

test('shows the projected dinner time once the start time has passed', async ({ app }) => {
  await editPlan(app, SUPPER);
  await setEatAtTime(app, '17:35');
  await app.skipSeconds(600);
  await expect(app.getText('Start now; dinner at 17:41')).toBeVisible();
});

test('shows a validation message until its field is corrected', async ({ app }) => {
  await openNewPlan(app);
  await app.tapButton('Save');
  await expect(app.screen.getByRole('alert')).toHaveText([
    'Give the plan a name',
    'Add at least one step',
  ]);
  await app.fillField('Name', 'Lunch');
  await expect(app.screen.getByRole('alert')).toHaveText(['Add at least one step']);
});

for (const [restMinutes, buttonName] of [
  [0, 'Decrease rest'],
  [30, 'Increase rest'],
] as const) {
  test(`disables "${buttonName}" at ${restMinutes} minutes`, async ({ app }) => {
    await editPlan(app, { name: 'Lunch', steps: [{ foodId: 'steak', restMinutes }] });
    await app.tapButton(/^Steak/);
    await expect(app.getButton(buttonName)).toBeDisabled();
  });
}

test('updates the quantity and rest of a step', async ({ app }) => {
  await editPlan(app, SUPPER);
  await app.tapButton(/^Steak/);
  await app.tapButton('Increase quantity');
  await app.tapButton('Increase rest');
  await app.tapButton('Update step');
  await expect(app.screen.getByTestId('plan-step').first()).toHaveText(/Steak ×2.*6 min rest/);
});

test('asks before discarding changes', async ({ app }) => {
  await editPlan(app, SUPPER);
  await app.fillField('Name', 'Renamed');
  await app.pressBack();
  await app.tapButton('Discard');
  await expect(app.screen.getByTestId('plan-card')).toContainText(SUPPER.name);
});

test('keeps the editor open when saving fails', async ({ app }) => {
  await editPlan(app, SUPPER);
  await app.page.evaluate(() => (preview.database.faults.shouldFailWrites = true));
  await app.tapButton('Save');
  await expect(app.screen.getByRole('alert')).toContainText('couldn’t be saved');
});

test('lists a plan with its step count, total time and start time', async ({ app }) => {
  await seedPlans(app, COOKOUT);
  await expect(app.screen.getByTestId('plan-card')).toHaveText(/5 steps · 20 min.*Start at 18:40/);
});

test('loads further plans as the list scrolls', async ({ app }) => {
  await seedPlans(
    app,
    ...Array.from({ length: 40 }, (_, index) => ({ ...SUPPER, name: `Plan ${index}` })),
  );
  await app.screen.getByTestId('plan-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(app.getText('Plan 0')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('duplicates a plan', async ({ app }) => {
  await seedPlans(app, SUPPER);
  await app.tapButton('More for Sunday supper');
  await app.tapButton('Duplicate');
  await expect(app.getText('Sunday supper copy')).toBeVisible();
});

test('deletes a plan after confirmation', async ({ app }) => {
  await seedPlans(app, SUPPER);
  await app.tapButton('More for Sunday supper');
  await app.tapButton('Delete');
  await app.tapButton('Delete plan');
  await expect(app.getText('No plans yet')).toBeVisible();
});
