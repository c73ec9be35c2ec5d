// Run after the web export. Writes the service worker that keeps the whole app, lazy chunks and fonts included.
import { generateSW } from 'workbox-build';

const [folder = 'dist'] = process.argv.slice(2);

const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the exported path of the fonts and of SQLite.
  globIgnores: ['metadata.json', '**/*.map', '**/*.{br,gz}'],
  // The default of 2 MB would leave out the app itself.
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  // A name with a content hash can come from the browser's own cache, so it is not fetched twice.
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  swDest: `${folder}/sw.js`,
  importScripts: ['only-tab.js'],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(`The offline copy would be incomplete:\n${warnings.join('\n')}`);
console.log(`Offline copy: ${count} files, ${(size / 1024 / 1024).toFixed(1)} MB`);
