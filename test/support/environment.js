const ReactNativeEnvironment = require(require('@react-native/jest-preset')
  .testEnvironment);

/** Lets a test travel: only the real process can change the time zone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }
};
