import { createStandIn } from '@inclusive/core/generation/stand-in';
import type { GenerationService } from '@inclusive/core/generation/wire';
import { onTestFinished } from 'vitest';
import { createApp, type AppOptions } from '../src/http/app';
import type { Backend } from '../src/http/backend';
import { memoryCounters } from '../src/http/counters';
import { listen } from '../src/http/listen';
import { recordingReporter, scratchFolder } from './helpers';

/** The routes on a real port, in this process. */
export async function serveApp(service: GenerationService = createStandIn(), options: Partial<AppOptions> = {}) {
  const backend: Backend = { model: 'test', service };
  const reporter = recordingReporter();
  const app = createApp({
    backend: () => backend,
    reporter,
    webDir: scratchFolder(),
    allowedOrigins: [],
    counters: memoryCounters,
    addressLimit: 3000,
    ...options,
  });
  const server = await listen(app, { host: '127.0.0.1', port: 0, certificate: options.certificate });
  onTestFinished(() => server.close(0));
  return { ...server, backend, reporter, generate: `${server.url}/api/generate`, extract: `${server.url}/api/extract` };
}
