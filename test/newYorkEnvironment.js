const { testEnvironment } = require('@react-native/jest-preset');

/** Runs a test file in a time zone with daylight saving. A test cannot do that itself: its `process.env` is a copy. */
module.exports = class NewYorkEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'America/New_York';
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
