const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

const initialiseSqlite = require('sql.js');

/** Exposes what the native presets replace or cannot load: Node's `fetch` and SQLite. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRuntime = { fetch, Response, sqlite: await initialiseSqlite() };
    // The harness inspects the last screen of each test before it unmounts the app.
    this.global.process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  }
};
