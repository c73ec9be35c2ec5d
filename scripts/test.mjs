// Installs what is missing, then runs every check, stopping at the first that fails.
import { install, npm } from './checkout.mjs';

install();
npm('Copying in the pictures and fonts', 'run build -w @inclusive/core');
npm('Linting, checking types and making the web, iOS and Android bundles', 'run test:static');
npm('Testing core and the server', 'run test:unit');
npm('Testing the app for iOS and Android', 'test -w @inclusive/tablet');
npm('Driving the web app in Chromium', 'exec playwright test');
npm('Testing the package, the native projects and replicas', 'run test:release');
npm('Checking that the published scores are current', 'run eval:stale');
