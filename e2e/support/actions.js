const { expectVisible, fillField, findByLabel, findTextIn, tapElement } = require('./elements');
const { runCommand } = require('./runCommand');

/** For medium thickness and medium doneness, the defaults. */
const STEAK_SIDE_SECONDS = 240;

const skipSeconds = (seconds) => runCommand('skipSeconds', seconds);

/** The app detects double taps on its own clock, which is stopped between commands. */
const skipDoubleTapInterval = () => skipSeconds(0.5);

async function selectFood(name) {
  await fillField('food-search', name);
  await tapElement(findByLabel(new RegExp(`^${name}, .* per side$`)));
}

async function startSteak() {
  await tapElement(findByLabel('Start Steak'));
  await expectVisible(findTextIn('grill-item', 'raw'));
}

module.exports = { selectFood, skipDoubleTapInterval, skipSeconds, startSteak, STEAK_SIDE_SECONDS };
