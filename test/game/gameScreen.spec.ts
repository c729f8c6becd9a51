import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';
import { createGamePage } from './GamePage';

/** The first order is due to flip 10 s after it is taken. */
async function startRound(app, query = {}) {
  const game = createGamePage(app);
  await app.openApp({ seed: '1', ...query });
  await game.startRound();
  return game;
}

test('the Real-Time option returns to Home', async ({ app }) => {
  await app.openApp();
  await createGamePage(app).openGame();
  await expect(app.getText('No score yet')).toBeVisible();
  await app.tapOption('Real-Time');
  await expect(app.getButton('Add food')).toBeVisible();
});

test('the needle is in the middle of the flip window when the flip is due', async ({ app }) => {
  const game = await startRound(app);
  await game.takeOrder();
  await app.skipSeconds(10);
  await expect(async () => {
    const tapWindow = await game.items.getByTestId('tap-window').boundingBox();
    const fill = await game.items.getByTestId('bar-fill').boundingBox();
    expect((fill.x + fill.width - tapWindow.x) / tapWindow.width).toBeCloseTo(0.5, 1);
  }).toPass({ timeout: 10_000 });
});

test('a perfect flip shows a floating score for at most 1 s', async ({ app }) => {
  const game = await startRound(app);
  await game.takeOrder();
  await app.skipSeconds(10);
  await game.items.click();
  await expect(app.getText('+20')).toBeAttached();
  await app.skipSeconds(1);
  await expect(app.getText('+20')).not.toBeAttached();
});

test('Pause stops the clock until Resume', async ({ app }) => {
  const game = await startRound(app);
  await app.tapButton('Pause');
  await app.skipSeconds(60);
  await app.tapButton('Resume');
  await app.skipSeconds(5);
  await expect(game.clock).toHaveText('2:55');
});

test('the back button asks before it quits the round', async ({ app }) => {
  await startRound(app);
  await app.pressBack();
  await expect(app.getText('Quit this round?')).toBeVisible();
  await app.tapButton('Quit');
  await expect(app.getText('No score yet')).toBeVisible();
});

test('a real alarm shows over the round and pauses it', async ({ app }) => {
  await app.openApp();
  await app.startFoods(['steak']);
  await app.skipSeconds(230);
  await createGamePage(app).startRound();
  await app.skipSeconds(10);
  await expect(app.screen.getByTestId('alarm-banner')).toContainText('Steak');
  await expect(app.getButton('Resume')).toBeVisible();
});

test('Results mark a new best score', async ({ app }) => {
  const game = await startRound(app);
  await game.autoplaySeconds(180, 4);
  await expect(app.getText('New best score')).toBeVisible();
});

test('the best score is shown after a reload', async ({ app }) => {
  const game = await startRound(app);
  await game.autoplaySeconds(180, 4);
  await app.getText('New best score').waitFor();
  const scoreText = await game.finalScore.textContent();
  await app.page.reload();
  await game.openGame();
  await expect(app.getText(`Best ${scoreText}`)).toBeVisible();
});

test('Play again starts a new round', async ({ app }) => {
  const game = await startRound(app);
  await app.skipSeconds(180);
  await game.finalScore.waitFor();
  await app.skipReactionTime();
  await app.tapButton('Play again');
  await expect(game.clock).toHaveText('3:00');
  await expect(game.score).toHaveText('0');
});

test('Results ignore a tap at the moment they appear', async ({ app }) => {
  const game = await startRound(app);
  await app.skipSeconds(180);
  await app.tapButton('Play again');
  await expect(game.finalScore).toBeVisible();
});

test('half-folded, the orders and the score are on the lid', async ({ app }) => {
  await startRound(app, { posture: 'l_shape' });
  const lid = app.screen.getByTestId('lid');
  await expect(lid.getByTestId('game-order')).toBeVisible();
  await expect(lid.getByTestId('game-score')).toBeVisible();
});
