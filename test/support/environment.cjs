// Jest gives a worker half a second to end, and Node can take longer than that to
// free a large heap, which process.exit() skips. A leak still shows, since this
// event comes only once nothing is left running.
process.once('beforeExit', () => process.exit());

module.exports = require('jest-environment-node').TestEnvironment;
