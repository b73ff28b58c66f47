const v8 = require('node:v8');
const vm = require('node:vm');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const fetchWithoutKeepAlive = require('./fetchWithoutKeepAlive');

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    // Each earlier file leaves a copy of the app. Uncollected, they fill 2 GB and delay the worker's exit.
    collectGarbage();
    await super.setup();
    // jest-expo replaces fetch with a stub. The tests talk to the emulators, so they keep Node's.
    this.global.nodeFetch = fetchWithoutKeepAlive;
  }
};
