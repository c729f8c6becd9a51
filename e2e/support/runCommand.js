const { randomUUID } = require('node:crypto');
const { expectToExist, fillField, findById } = require('./elements');

/** Calls the command `name` of ../index.js inside the app, and returns its result. */
async function runCommand(name, argument) {
  const id = randomUUID();
  // Percent-encoded, so that smart punctuation on iOS has no quotation marks to replace.
  await fillField('command-request', encodeURIComponent(JSON.stringify({ id, name, argument })));

  const response = findById(`command-response-${id}`);
  await expectToExist(response);
  const { text } = await response.getAttributes();
  return JSON.parse(text).result;
}

module.exports = { runCommand };
