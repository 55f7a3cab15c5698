const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** jest-expo cuts the app off from the network. This hands the tests Node's own way out. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.network = { fetch, WebSocket };
  }
};
