import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';

test('the alarm volume persists across a restart', async ({ app }) => {
  await app.openApp();
  await app.selectTab('Settings');
  await app.screen.getByRole('slider', { name: 'Alarm volume' }).click();
  await app.getText('50%').waitFor();

  await app.openApp();
  await app.selectTab('Settings');

  await expect(app.getText('50%')).toBeVisible();
});
