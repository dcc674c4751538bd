const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/**
 * Gives tests a global `setTimeZone(name)` and starts each test in one known zone. A test's own
 * `process.env` is a copy, so assigning `TZ` there has no effect on `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
    this.global.setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      this.global.setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
