import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from '../support/PreviewPage';

const LANDSCAPE_VIEWPORTS = [
  { width: 640, height: 360 },
  { width: 844, height: 390 },
  { width: 841, height: 673 },
  { width: 1004, height: 412 },
  { width: 1180, height: 820 },
];
const PORTRAIT_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
];

/** Shows "12:00" and returns the box of the pixels that its glyphs paint. */
async function measureDigits(app, viewport) {
  await app.page.setViewportSize(viewport);
  await app.openApp();
  await app.page.evaluate(() => preview.services.settings.grillType.set('gas'));
  await app.tapButton('Preheat · 15 min');
  await app.skipSeconds(180);
  await app.tapButton('Distance View');
  await expect(app.screen.getByTestId('headline')).toHaveText('12:00');
  const screenshot = await app.page.screenshot({
    style: `[data-testid="distance-view"] * { visibility: hidden }
      [data-testid="distance-view"] [data-testid="headline"] { visibility: visible }`,
  });
  const { info } = await sharp(screenshot).trim().toBuffer({ resolveWithObject: true });
  return { left: -info.trimOffsetLeft, width: info.width, height: info.height };
}

for (const viewport of LANDSCAPE_VIEWPORTS) {
  test(`digits are at least 55% of the short side at ${viewport.width}x${viewport.height}`, async ({
    app,
  }) => {
    const { height } = await measureDigits(app, viewport);
    expect(height / viewport.height).toBeGreaterThanOrEqual(0.55);
  });
}

for (const viewport of [...LANDSCAPE_VIEWPORTS, ...PORTRAIT_VIEWPORTS]) {
  test(`"12:00" fits at ${viewport.width}x${viewport.height}`, async ({ app }) => {
    const { left, width } = await measureDigits(app, viewport);
    expect(left).toBeGreaterThan(8);
    expect(left + width).toBeLessThan(viewport.width - 8);
  });
}

test('a tap on the digits shows the following event', async ({ app }) => {
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.openApp();
  await app.startFoods(['steak', 'chicken_breast']);
  await app.tapButton('Distance View');
  await expect(app.screen.getByTestId('headline')).toHaveText('4:00');
  await app.page.mouse.click(200, 200);
  await expect(app.screen.getByTestId('headline')).toHaveText('7:30');
});

test('a double tap on Silence does not extend the item', async ({ app }) => {
  await app.openApp();
  await app.startFoods(['steak']);
  await app.tapButton('Distance View');
  await app.skipSeconds(240);
  await app.getButton('Silence').dblclick();
  await expect(app.getButton('Silence')).toBeHidden();
  await expect(app.screen.getByTestId('headline')).toHaveText('FLIP');
});
