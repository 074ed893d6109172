const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

let sqlitePromise;

/** Exposes what the native presets replace or cannot load: Node's `fetch` and SQLite. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((sqliteModule) => sqliteModule.default());
    this.global.nodeRuntime = { fetch, Response, sqlite: await sqlitePromise };
    // The harness inspects the last screen of each test before it unmounts the app.
    this.global.process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  }
};
