const {
  selectFood,
  skipDoubleTapInterval,
  skipSeconds,
  startSteak,
  STEAK_SIDE_SECONDS,
} = require('../support/actions');
const {
  expectVisible,
  findById,
  findByLabel,
  findByText,
  findTextIn,
  tapElement,
} = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');

beforeEach(() => launchFreshApp());

test('check 1: a fresh install has an empty grate and no plans', async () => {
  await expectVisible(findByText('Tap + to put food on the grill'));
  await tapElement(findById('tab-plans'));
  await expectVisible(findByText('No plans yet'));
});

test('check 2: a started steak counts down from its side time and reads "raw"', async () => {
  await tapElement(findByLabel('Add food'));
  await selectFood('Steak');
  await tapElement(findByText('Place'));

  await tapElement(findByText('Start'));

  await expectVisible(findTextIn('grill-item', 'raw'));
  await expectVisible(findTextIn('grill-item', '4:00'));
  await skipSeconds(10);
  await expectVisible(findTextIn('grill-item', '3:50'));
});

test('check 6: 50 °C becomes 122 °F', async () => {
  await startSteak();
  await skipSeconds(STEAK_SIDE_SECONDS);
  await tapElement(findByText('Flipped'));
  // The estimate rises from 5 °C to 60 °C in 480 s, and reaches 50 °C after 393 s.
  await skipSeconds(393 - STEAK_SIDE_SECONDS);
  await tapElement(findById('grill-item'));
  await expectVisible(findTextIn('figure-Estimate', '50°'));
  await tapElement(findByLabel('Close'));
  await skipDoubleTapInterval();

  await tapElement(findByLabel('°C, switch to °F'));

  await tapElement(findById('grill-item'));
  await expectVisible(findTextIn('figure-Estimate', '122°'));
});

test('check 7: a 13th item shows "Grill is full"', async () => {
  for (let index = 0; index < 12; index++) await tapElement(findByLabel('Start Steak'));

  await tapElement(findByLabel('Add food'));

  await expectVisible(findByText('Grill is full'));
  const { elements: cards } = await findById('grill-item').getAttributes();
  expect(cards).toHaveLength(12);
});
