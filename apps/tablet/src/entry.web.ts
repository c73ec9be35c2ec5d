/* eslint-disable @typescript-eslint/no-require-imports -- `import()` would split these off as further downloads. */
// First, for Fast Refresh.
import '@expo/metro-runtime';

/** SQLite's worker cannot start while this thread is busy. Given a moment first, it gets ready while the router loads. */
const HEAD_START_MS = 40;

// Not from the top level: an error made and caught beneath it has the browser parse the whole bundle a second time.
setTimeout(() => {
  require('./start');
  setTimeout(() => require('expo-router/entry'), HEAD_START_MS);
});
