const { setTimeout: sleep } = require('node:timers/promises');
const { by, element, waitFor } = require('detox');

const ELEMENT_TIMEOUT_MS = 20_000;
/** Longer than a screen transition, during which the system discards touches. */
const TRANSITION_MS = 600;

const findById = (testId) => element(by.id(testId));
const findByLabel = (label) => element(by.label(label));
const findByText = (text) => element(by.text(text));

/** The ancestor must be accessible or not collapsable; otherwise its children are native siblings. */
const findTextIn = (ancestorId, text) => element(by.text(text).withAncestor(by.id(ancestorId)));

const expectToExist = (target) => waitFor(target).toExist().withTimeout(ELEMENT_TIMEOUT_MS);
const expectVisible = (target) => waitFor(target).toBeVisible().withTimeout(ELEMENT_TIMEOUT_MS);
const expectText = (target, text) =>
  waitFor(target).toHaveText(text).withTimeout(ELEMENT_TIMEOUT_MS);

async function waitUntilInteractive(target) {
  await expectVisible(target);
  await sleep(TRANSITION_MS);
  // The first match can belong to a screen that was closing.
  await expectVisible(target);
}

async function tapElement(target) {
  await waitUntilInteractive(target);
  await target.tap();
}

async function fillField(testId, text) {
  await waitUntilInteractive(findById(testId));
  await findById(testId).replaceText(text);
}

module.exports = {
  expectText,
  expectToExist,
  expectVisible,
  fillField,
  findById,
  findByLabel,
  findByText,
  findTextIn,
  tapElement,
};
