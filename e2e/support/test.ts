import { test as base, expect } from '@playwright/test';
import { App } from './app';
import { startServer, type DemoServer } from './server';

export { expect };

/** Each test gets a fresh install. Any request to another site, blocked or not, and any uncaught error fails it. */
export const test = base.extend<{ app: App }, { server: DemoServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  app: async ({ page, context, server, baseURL }, use) => {
    const faults: string[] = [];
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Contacted ${url}`);
    });
    page.on('console', (line) => /Content.Security.Policy/i.test(line.text()) && faults.push(line.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('dialog', (dialog) => dialog.accept());
    await server.answerWith('ok');
    await use(new App(page));
    expect(faults).toEqual([]);
  },
});
