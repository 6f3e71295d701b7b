const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

/** Lends tests the server from outside Jest's sandbox, where React Native's globals don't reach. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    // React records a stack for each element that it makes, and Jest's 100 frames slow that down.
    this.global.Error.stackTraceLimit = 10;
    this.global.loadStandIn = () => import('../../../dev/stand-in/dist/index.js');
  }
};
