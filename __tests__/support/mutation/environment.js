const { TestEnvironment } = require('jest-environment-node');

/** One failure kills a mutant, but Stryker would have Jest run every test all the same. */
module.exports = class extends TestEnvironment {
  handleTestEvent({ name, test }) {
    if (name === 'test_done' && test.errors.length) this.failed = true;
    if (name === 'test_start' && this.failed) test.mode = 'skip';
  }
};
