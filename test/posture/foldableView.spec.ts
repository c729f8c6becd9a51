import { expect } from '@playwright/test';
import { openScreenState } from '../screenshots/screenSetups';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { test } from '../support/PreviewPage';

const FULL_GRILL = {
  async prepare(app) {
    await app.startFoods(TWELVE_FOOD_IDS);
    await app.skipSeconds(240);
  },
};

const getThermometer = (app) => app.screen.getByTestId('thermometer');
const listBoxes = (locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect()));

for (const setupName of ['foldable', 'flip']) {
  test(`${setupName}: 12 full-size cards fit below the hinge`, async ({ app }) => {
    await openScreenState(app, FULL_GRILL, setupName);
    const [hinge] = await listBoxes(app.screen.getByTestId('hinge'));
    const [tabBar] = await listBoxes(app.screen.getByRole('tablist'));
    const fittingCards = (await listBoxes(app.cards)).filter(
      ({ top, bottom, width, height }) =>
        top >= hinge.bottom && bottom <= tabBar.top && width >= 110 && height >= 90,
    );
    expect(fittingCards).toHaveLength(12);
  });

  test(`${setupName}: no control lies within 12 pt of the fold`, async ({ app }) => {
    await openScreenState(app, FULL_GRILL, setupName);
    const foldY = app.page.viewportSize().height / 2;
    const buttons = await listBoxes(app.screen.getByRole('button'));
    expect(buttons.length).toBeGreaterThan(12);
    expect(buttons.filter(({ top, bottom }) => top < foldY + 12 && bottom > foldY - 12)).toEqual(
      [],
    );
  });

  test(`${setupName}: the lid confirms a due flip`, async ({ app }) => {
    await openScreenState(app, {}, setupName);
    await app.tapButton('Start Steak');
    await app.skipSeconds(240);
    await app.tapButton('Flipped');
    await expect(app.nextAction).toContainText('Take off Steak');
  });
}

test('the thermometer follows the hottest item', async ({ app }) => {
  await openScreenState(app, {}, 'foldable');
  await app.startFoods(['chicken_breast']);
  await app.skipSeconds(60);
  await app.startFoods(['steak']);
  await expect(getThermometer(app)).toHaveAccessibleName(/Chicken breast, estimated 10\u00a0°C/);
  await app.skipSeconds(393);
  await expect(getThermometer(app)).toHaveAccessibleName(/Steak, estimated 50\u00a0°C/);
});

test('the thermometer uses the chosen units', async ({ app }) => {
  await openScreenState(app, {}, 'foldable');
  await app.startFoods(['steak']);
  await app.skipSeconds(393);
  await app.tapButton('°C, switch to °F');
  await expect(getThermometer(app)).toContainText('122°');
});

test.describe('on a wide foldable', () => {
  const HINGE_Y = 420;

  test.beforeEach(async ({ app }) => {
    await app.page.setViewportSize({ width: 673, height: 2 * HINGE_Y });
    await app.openApp({ posture: 'l_shape' });
    await app.startFoods(['steak']);
    await app.cards.click();
  });

  test('the Item Sheet is below the hinge', async ({ app }) => {
    expect((await app.getButton('Close').boundingBox()).y).toBeGreaterThan(HINGE_Y);
  });

  test('a dialog is below the hinge', async ({ app }) => {
    await app.tapButton('Remove');
    expect((await app.screen.getByRole('alertdialog').boundingBox()).y).toBeGreaterThan(HINGE_Y);
  });
});
