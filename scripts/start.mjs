import { buildWebApp, install } from './checkout.mjs';

install();
if (!process.env.WEB_DIR) buildWebApp();

const { register } = await import('tsx/esm/api');
register();
await import('../apps/server/src/main.ts');
