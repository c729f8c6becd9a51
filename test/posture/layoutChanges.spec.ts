import { expect } from '@playwright/test';
import { createGamePage } from '../game/GamePage';
import { test } from '../support/PreviewPage';
import { changePosture } from './changePosture';

/** Folds the device, stands it as a tent, unfolds it and rotates it. */
async function applyEveryLayout(app) {
  await changePosture(app, 'l_shape');
  await changePosture(app, 'tent');
  await expect(app.screen.getByTestId('distance-view')).toBeVisible();
  await changePosture(app, 'flat');
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect(app.screen).toHaveCSS('width', '844px');
}

test.beforeEach(({ app }) => app.openApp());

test('the grate stays mounted', async ({ app }) => {
  await app.startFoods(['steak']);
  const card = await app.cards.elementHandle();
  await applyEveryLayout(app);
  expect(await card.evaluate((element) => element.isConnected)).toBe(true);
});

test('the Food Picker keeps its search and selection', async ({ app }) => {
  await app.tapButton('Add food');
  await app.selectFood('Salmon');
  await applyEveryLayout(app);
  await expect(app.screen.getByRole('textbox', { name: 'Search foods' })).toHaveValue('Salmon');
  await app.tapButton('Place');
  await expect(app.getCard('Salmon')).toBeVisible();
});

test('the Item Sheet keeps an unsaved label', async ({ app }) => {
  await app.startFoods(['steak']);
  await app.cards.click();
  await app.tapButton('Edit label and quantity');
  await app.screen.getByRole('textbox').fill('Sam');
  await applyEveryLayout(app);
  await expect(app.screen.getByRole('textbox')).toHaveValue('Sam');
});

test('the Plan Editor keeps an unsaved name', async ({ app }) => {
  await app.selectTab('Plans');
  await app.tapButton('New plan');
  await app.fillField('Name', 'Supper');
  await applyEveryLayout(app);
  await expect(app.screen.getByRole('textbox', { name: 'Name' })).toHaveValue('Supper');
});

test('a game round keeps its food', async ({ app }) => {
  const game = createGamePage(app);
  await game.startRound();
  await game.takeOrder();
  await applyEveryLayout(app);
  await expect(game.items).toHaveCount(1);
});
