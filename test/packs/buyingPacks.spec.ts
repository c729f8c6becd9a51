import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';
import { openPacksOffline } from './openPacksOffline';

async function buyPackFromPicker(app, foodName) {
  await app.openApp();
  await app.tapButton('Add food');
  await app.selectFood(foodName);
  await app.tapButton('Buy for $2.99');
}

test('Retry loads the price once the store is reachable', async ({ app }) => {
  await openPacksOffline(app);
  await app.getButton('Retry').waitFor();
  await app.page.evaluate(() => preview.packStore.setBehavior('available'));

  await app.tapButton('Retry');
  await app.tapOption(/^Butcher’s pack/);

  await expect(app.getButton('Buy for $2.99')).toBeVisible();
});

test('a pack shows its foods', async ({ app }) => {
  await openPacksOffline(app);

  await app.tapOption(/^Vegetarian pack/);

  await expect(app.getText('Halloumi')).toBeVisible();
  await expect(app.getText(/per side$/)).toHaveCount(6);
});

test('a locked food leads to its pack, and can be placed after the purchase', async ({ app }) => {
  await buyPackFromPicker(app, 'Lamb chop');

  await app.tapButton('Place and start');

  await expect(app.getCard('Lamb chop')).toBeVisible();
});

test('a purchased pack stays unlocked after an offline restart', async ({ app }) => {
  await buyPackFromPicker(app, 'Lamb chop');
  await app.getText('Butcher’s pack unlocked').waitFor();

  await openPacksOffline(app);

  await expect(app.screen.getByRole('radio', { name: 'Butcher’s pack, Owned' })).toBeVisible();
});
