const path = require('node:path');
const { default: Sequencer } = require('@jest/test-sequencer');

const APP_TESTS = path.join(__dirname, '../../app-tests');
const isAppTest = (test) => path.dirname(test.path) === APP_TESTS;
const isAll = (test) => test.path === path.join(APP_TESTS, 'all.test.tsx');

/** The longest go first. React Native's other suites wait until those have compiled it for them. */
const rankOf = (test) =>
  isAll(test) ? 0 : test.context.config.displayName.name === 'node' ? 1 : 2;

module.exports = class extends Sequencer {
  /** `all.test.tsx` holds every other app test, so those run by themselves only in its absence. */
  sort(tests) {
    const once = tests.some(isAll) ? tests.filter((it) => isAll(it) || !isAppTest(it)) : tests;
    return super.sort(once).sort((a, b) => rankOf(a) - rankOf(b));
  }
};
