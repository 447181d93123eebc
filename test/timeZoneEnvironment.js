const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setTimeZone(name)`. A test's own `process.env` is a copy, so setting TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
