import { expect } from '@playwright/test';
import { DEVICES } from '../../dev/preview/devices';
import { changePosture } from '../posture/changePosture';
import { test } from '../support/PreviewPage';

test('check 12: at 90° the grate is on the lower pane and the thermometer on the upper', async ({
  app,
}) => {
  const { width, height } = DEVICES.foldable;
  await app.page.setViewportSize({ width, height });
  await app.openApp({ device: 'foldable' });
  const thermometer = app.screen.getByTestId('lid').getByTestId('thermometer');
  await expect(thermometer).toBeHidden();

  await changePosture(app, 'l_shape');

  const thermometerBox = await thermometer.boundingBox();
  const grateBox = await app.screen.getByTestId('grate').boundingBox();
  expect(thermometerBox.y + thermometerBox.height).toBeLessThan(height / 2);
  expect(grateBox.y).toBeGreaterThan(height / 2);
});
