import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';

test.beforeEach(({ app }) => app.openApp());

/** Returns the number of taps that the page receives during `performSteps`. */
async function countTaps(app, performSteps) {
  await app.page.evaluate(() => {
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => globalThis.tapCount++, { capture: true });
  });
  await performSteps();
  return app.page.evaluate(() => globalThis.tapCount);
}

test('a recent food starts in 1 tap', async ({ app }) => {
  expect(await countTaps(app, () => app.tapButton('Start Burger'))).toBe(1);
  await expect(app.nextAction).toContainText('Flip Burger');
});

test('a visible food starts in 3 taps', async ({ app }) => {
  const tapCount = await countTaps(app, async () => {
    for (const name of ['Add food', /^Ribeye,/, 'Place and start']) await app.tapButton(name);
  });
  expect(tapCount).toBe(3);
  await expect(app.nextAction).toContainText('Flip Ribeye');
});

test('a flip takes 1 tap', async ({ app }) => {
  await app.startFoods(['steak']);
  await app.skipSeconds(240);
  expect(await countTaps(app, () => app.tapButton('Flipped'))).toBe(1);
  await expect(app.nextAction).toContainText('Take off Steak');
});

test('taking off takes 1 tap', async ({ app }) => {
  await app.startFoods(['steak']);
  await app.skipSeconds(240);
  await app.tapButton('Flipped');
  await app.skipSeconds(240);
  expect(await countTaps(app, () => app.tapButton('Took it off'))).toBe(1);
  await expect(app.cards).toHaveCount(0);
});

test('four burgers and corn take at most 16 taps', async ({ app }) => {
  const tapCount = await countTaps(app, async () => {
    for (const name of [
      'Add food',
      /^Burger,/,
      ...Array(3).fill('Increase quantity'),
      'Place and start',
      'Add food',
    ]) {
      await app.tapButton(name);
    }
    await app.screen.getByRole('textbox').click();
    await app.selectFood('Corn');
    await app.tapButton('Place and start');
    await expect(app.cards).toHaveText([/Burger ×4/, /Corn/]);

    // Corn is due at 3:00, 6:00, 9:00 and 12:00, and the burgers at 5:00 and 10:00.
    for (const seconds of [180, 120, 60, 180, 60, 120]) {
      await app.skipSeconds(seconds);
      await app.nextAction.getByRole('button').click();
    }
  });

  await expect(app.cards).toHaveCount(0);
  expect(tapCount).toBeLessThanOrEqual(16);
});
