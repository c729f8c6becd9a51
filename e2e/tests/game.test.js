const { skipSeconds } = require('../support/actions');
const {
  expectText,
  expectVisible,
  findById,
  findByText,
  tapElement,
} = require('../support/elements');
const { launchFreshApp } = require('../support/launchFreshApp');

test('check 10: an item past its ready window costs 50, and Results follow after 3 minutes', async () => {
  await launchFreshApp();
  await tapElement(findByText('Game'));
  await tapElement(findByText('Ring the bell to start'));
  // The first order of GAME_SEED is due to flip at 10 s, ready at 20 s and burnt at 24 s.
  await tapElement(findById('game-order').atIndex(0));
  await skipSeconds(10);
  await tapElement(findById('game-item'));
  await skipSeconds(10);
  await expectText(findById('game-score'), '20');
  await expectText(findById('game-burnt'), '0');

  await skipSeconds(4);
  await expectText(findById('game-score'), '−30');
  await expectText(findById('game-burnt'), '1');

  await skipSeconds(155);
  await expectVisible(findByText('0:01'));
  await skipSeconds(1);
  await expectVisible(findByText('Results'));
});
