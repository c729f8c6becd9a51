const { device } = require('detox');
const { selectFood, skipDoubleTapInterval, skipSeconds } = require('../support/actions');
const {
  expectText,
  expectVisible,
  fillField,
  findById,
  findByLabel,
  findByText,
  findTextIn,
  tapElement,
} = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');
const { runCommand } = require('../support/runCommand');

async function addStep(foodName) {
  await tapElement(findByText('Add step'));
  await selectFood(foodName);
  await tapElement(findByText('Add to plan'));
  await skipDoubleTapInterval();
}

beforeEach(async () => {
  await launchFreshApp();
  await tapElement(findById('tab-plans'));
  await tapElement(findByText('New plan'));
});

test('check 8: steps of 20 and 15 minutes with 5 of rest start at 18:20 for 19:00', async () => {
  // At 17:45 the time picker opens on 19:00.
  await runCommand('skipToTimeOfDay', { hour: 17, minute: 45 });
  await tapElement(findByText('Set a time to eat'));
  await tapElement(findByText(device.getPlatform() === 'ios' ? 'Set time' : 'OK'));
  await expectText(findById('time-Eat at'), '19:00');

  await addStep('Sausages');
  await addStep('Chicken breast');

  await expectText(findById('time-Start cooking'), '18:20');
});

test('check 9: "Took it off" starts the next step, and the last one ends in dinner', async () => {
  await fillField('plan-name', 'Supper');
  await findById('plan-name').tapReturnKey();
  for (const foodName of ['Steak', 'Salmon', 'Zucchini']) await addStep(foodName);
  await tapElement(findByText('Save'));
  await skipDoubleTapInterval();
  await tapElement(findByLabel('Run Supper'));

  await tapElement(findByText('Took it off'));
  await skipSeconds(10);
  await expectVisible(findTextIn('current-step', 'Salmon'));
  await expectVisible(findTextIn('current-step', '4:50'));
  await expectVisible(findTextIn('next-step', 'Zucchini'));

  await tapElement(findByText('Took it off'));
  await skipSeconds(10);
  await tapElement(findByText('Took it off'));
  await expectVisible(findByText('Dinner is ready'));
});
