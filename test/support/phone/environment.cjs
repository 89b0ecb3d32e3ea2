const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

/**
 * Ends a file's timers with the file. NetInfo's probes and delayed animations
 * outlive the app, and would otherwise run, and fail, during the next file.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = new Set();

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      if (this.#timers) this.#timers.add(timer);
      else clearTimeout(timer);
      return timer;
    };
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    this.#timers = null;
    await super.teardown();
  }
};
