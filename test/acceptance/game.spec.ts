import { expect } from '@playwright/test';
import { createGamePage } from '../game/GamePage';
import { test } from '../support/PreviewPage';

test('check 10: an item past its ready window costs 50, and Results follow after 3 minutes', async ({
  app,
}) => {
  const game = createGamePage(app);
  // The first order of this seed is due to flip at 10 s, ready at 20 s and burnt at 24 s.
  await app.openApp({ seed: '1' });
  await game.startRound();
  await game.takeOrder();
  await app.skipSeconds(10);
  await game.items.click();
  await app.skipSeconds(10);
  await expect(game.items).toContainText('SERVE');
  await expect(game.score).toHaveText('20');
  await expect(game.burntCount).toHaveText('0');

  await app.skipSeconds(4);
  await expect(game.items).toContainText('BURNT');
  await expect(game.score).toHaveText('−30');
  await expect(game.burntCount).toHaveText('1');

  await app.skipSeconds(155);
  await expect(game.clock).toHaveText('0:01');
  await app.skipSeconds(1);
  await expect(app.screen.getByRole('heading', { name: 'Results' })).toBeVisible();
  await expect(app.getText('Burnt ×1')).toBeVisible();
  await expect(app.getButton('Play again')).toBeVisible();
});
