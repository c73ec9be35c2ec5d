import { readConfig, USAGE, type Config } from './config';
import { openBackend } from './engines/open-backend';
import { createApp } from './http/app';
import type { Backend } from './http/backend';
import { memoryCounters, valkeyCounters } from './http/counters';
import { listen } from './http/listen';
import { Problem, safeDescription } from './problem';
import { createReporter } from './reporter';
import { prepareInvitation } from './school/invitation';

const GRACE_MS = 20_000;
const reporter = createReporter();

/** Node's own report of a crash would print the error's words, which may be someone's. */
function fail(error: unknown): never {
  const description = safeDescription(error);
  console.error(
    error instanceof Problem
      ? description
      : `The server stopped on a fault of its own (${description}). Start it again.`,
  );
  process.exit(1);
}

async function serve(config: Config): Promise<void> {
  const { describe, ...access } = await prepareInvitation(config);
  const counters = config.valkeyUrl ? await valkeyCounters(config.valkeyUrl) : memoryCounters;
  let backend: Backend = { model: '' };
  const app = createApp({ ...config, ...access, counters, reporter, backend: () => backend });
  const server = await listen(app, { ...config, ...access });

  // Ctrl+C can arrive more than once, from the terminal and again through npm.
  let stopping: Promise<void> | undefined;
  async function stop() {
    reporter.say('Stopping once the running requests have finished.');
    await server.close(GRACE_MS);
    await backend.close?.();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

  if (config.demo) {
    // Loaded only when wanted, as is the doctor: both bring in all the drafting code.
    const { startDemo } = await import('./demo');
    backend = startDemo(config.demo, reporter);
  } else {
    reporter.say('Loading the models.');
    backend = await openBackend(config, reporter);
  }
  reporter.say(`${describe(server.port)}\nInclusive Classroom is ready at ${server.url}`);
}

async function main(): Promise<void> {
  const config = readConfig();
  if (config.help) reporter.say(USAGE);
  else if (config.doctor) process.exit((await (await import('./doctor/doctor')).doctor(config, reporter)) ? 0 : 1);
  else await serve(config);
}

process.on('uncaughtException', fail);
await main().catch(fail);
