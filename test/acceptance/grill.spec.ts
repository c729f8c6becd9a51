import { expect } from '@playwright/test';
import { test } from '../support/PreviewPage';

test.beforeEach(({ app }) => app.openApp());

test('check 1: a fresh install has an empty grate and no plans', async ({ app }) => {
  await expect(app.getText('Tap + to put food on the grill')).toBeVisible();
  await app.selectTab('Plans');
  await expect(app.getText('No plans yet')).toBeVisible();
});

test('check 2: a started steak counts down from its side time and reads "raw"', async ({ app }) => {
  await app.addFood('Steak', 'Place');
  await app.tapButton('Start');
  await expect(app.cards).toHaveText(/Steak\s*4:00\s*raw/);
  await app.skipSeconds(10);
  await expect(app.cards).toHaveText(/Steak\s*3:50\s*raw/);
});

test('check 3: the item is due and rings when its side ends', async ({ app }) => {
  await app.addFood('Steak');
  await app.skipSeconds(240);
  await expect(app.cards).toContainText('FLIP');
  await expect(app.getButton('Silence')).toBeVisible();
});

test('check 6: 50 °C becomes 122 °F', async ({ app }) => {
  await app.addFood('Steak');
  await app.skipSeconds(240);
  await app.tapButton('Flipped');
  await app.skipSeconds(153);
  await app.cards.click();
  await expect(app.getText('50°')).toBeVisible();
  await app.tapButton('Close');

  await app.tapButton('°C, switch to °F');

  await app.cards.click();
  await expect(app.getText('122°')).toBeVisible();
});

test('check 7: a 13th item shows "Grill is full"', async ({ app }) => {
  for (let index = 0; index < 12; index++) await app.tapButton('Start Steak');
  await app.tapButton('Add food');
  await expect(app.getText('Grill is full')).toBeVisible();
  await expect(app.cards).toHaveCount(12);
});
