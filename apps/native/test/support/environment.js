const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKit;

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = canvasKit ??= await initCanvasKit();
    // A test's own `process.env` is a copy, so setting TZ there has no effect.
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
