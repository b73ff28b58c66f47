const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const fetchWithoutKeepAlive = require('./fetchWithoutKeepAlive');

// jest-expo replaces fetch with a stub. The tests talk to the emulators, so they keep Node's.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetchWithoutKeepAlive;
  }
};
