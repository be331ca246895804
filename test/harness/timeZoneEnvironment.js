const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file `setTimeZone(zone)`. A test's `process.env` is a copy, so only code outside its sandbox, such as
 * this environment, can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
