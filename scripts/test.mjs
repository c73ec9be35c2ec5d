// Installs what is missing, then runs every check, stopping at the first that fails.
import { buildWebApp, install, npm } from './checkout.mjs';

install();
buildWebApp();
npm('Linting and checking types', 'run lint');
npm('Testing core and the server', 'run test:unit');
npm('Testing the app for iOS and Android', 'test -w @inclusive/tablet');
npm('Exporting the iOS and Android bundles', 'run build:native -w @inclusive/tablet');
npm('Driving the web app in Chromium', 'exec playwright test');
npm('Testing the package, the native projects and replicas', 'run test:release');
npm('Checking that the published scores are current', 'run eval:stale');
