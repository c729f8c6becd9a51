import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.tapButton('Add food');
});

test('thickness and doneness set the side time', async ({ app }) => {
  await app.selectFood('Ribeye');
  await app.tapOption(/^Thick/);
  await app.tapOption(/^Rare/);
  await app.tapButton('Place and start');
  await expect(app.cards).toContainText('4:48');
});

test('shows thickness in inches with °F', async ({ app }) => {
  await app.tapButton('Close');
  await app.tapButton('°C, switch to °F');
  await app.tapButton('Add food');
  await app.selectFood('Steak');
  await expect(app.getText('Medium 1 in')).toBeVisible();
});

test('rejects a label that is too long without truncating it', async ({ app }) => {
  const label = 'x'.repeat(21);
  await app.selectFood('Steak');
  await app.tapButton('Label and time');
  await app.fillField('Label', label);
  await expect(app.screen.getByRole('textbox', { name: 'Label', exact: true })).toHaveValue(label);
  await expect(app.getText('Use 20 characters or fewer')).toBeVisible();
  await expect(app.getButton('Place and start')).toBeDisabled();
});

test('resets a time adjustment', async ({ app }) => {
  await app.selectFood('Steak');
  await app.tapButton('Label and time');
  await app.tapButton('Increase time');
  await expect(app.getText(/^8:48 total · \+10%/)).toBeVisible();
  await app.tapButton('Reset time');
  await expect(app.getText(/^8:00 total · 1 flip/)).toBeVisible();
});

test.describe('a food created from a search without results', () => {
  test.beforeEach(async ({ app }) => {
    await app.fillField('Search foods', ' wild  boar');
    await app.tapButton('Create this food');
    await app.fillField('Time per side', '6:30');
    await app.tapOption('Pork cut');
    await app.tapButton('Save');
  });

  async function openEditor(app) {
    await app.tapButton('Label and time');
    await app.tapButton('Edit food');
  }

  test('is selected and can start', async ({ app }) => {
    await app.tapButton('Place and start');
    await expect(app.cards).toHaveText(/Wild boar\s*6:30/);
  });

  test('can be edited', async ({ app }) => {
    await openEditor(app);
    await app.fillField('Time per side', '7');
    await app.tapButton('Save');
    await expect(app.getText('7:00 per side')).toBeVisible();
  });

  test('can be deleted', async ({ app }) => {
    await openEditor(app);
    await app.tapButton('Delete food');
    await app.tapButton('Delete');
    await expect(app.getText(/^No foods match/)).toBeVisible();
  });

  test('asks before discarding an edit', async ({ app }) => {
    await openEditor(app);
    await app.fillField('Name', 'Boar');
    await app.pressBack();
    await expect(app.getText('Discard changes?')).toBeVisible();
  });
});
