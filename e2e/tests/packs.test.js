const { expect: expectElement } = require('detox');
const {
  expectToExist,
  expectVisible,
  findById,
  findByLabel,
  findByText,
  tapElement,
} = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');

const ERROR_TEXT = 'Store unavailable, try later';

test('check 11: Buy with an unreachable store shows a message, and the pack stays locked', async () => {
  await launchFreshApp();
  await tapElement(findById('tab-settings'));
  await tapElement(findByText('Food packs'));
  await expectVisible(findByText('Couldn’t load the price'));
  await expectElement(findByText(ERROR_TEXT)).not.toExist();

  await tapElement(findByText('Buy'));

  await expectVisible(findByText(ERROR_TEXT));
  // The message can cover the pack selector.
  await expectToExist(findByLabel('Seafood pack, Locked'));
});
