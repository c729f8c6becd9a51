const { expect: expectElement } = require('detox');
const { skipSeconds } = require('../support/actions');
const { expectVisible, findById } = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');
const { runCommand } = require('../support/runCommand');

test('check 12: at 90° the grate is on the lower pane and the thermometer on the upper', async () => {
  await launchFreshApp();
  await expectElement(findById('thermometer')).not.toExist();

  await runCommand('setPosture', 'l_shape');
  // The app debounces posture changes on its own clock.
  await skipSeconds(1);

  await expectVisible(findById('thermometer'));
  const { frame: thermometer } = await findById('thermometer').getAttributes();
  const { frame: hinge } = await findById('hinge').getAttributes();
  const { frame: grate } = await findById('grate').getAttributes();
  expect(thermometer.y + thermometer.height).toBeLessThan(hinge.y);
  expect(grate.y).toBeGreaterThan(hinge.y + hinge.height / 2);
});
