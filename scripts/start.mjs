import { buildServer, buildWebApp, install } from './checkout.mjs';

install();
if (!process.env.WEB_DIR) buildWebApp();
buildServer();

await import('../apps/server/dist/main.js');
