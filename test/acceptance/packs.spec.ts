import { expect } from '@playwright/test';
import { openPacksOffline } from '../packs/openPacksOffline';
import { test } from '../support/PreviewPage';

test('check 11: Buy without a network shows a message, and the pack stays locked', async ({
  app,
}) => {
  await openPacksOffline(app);
  await expect(app.getText('Store unavailable, try later')).toBeHidden();

  await app.tapButton('Buy');

  await expect(app.getText('Store unavailable, try later')).toBeVisible();
  await expect(app.screen.getByRole('radio', { name: 'Seafood pack, Locked' })).toBeChecked();
});
