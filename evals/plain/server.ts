// The plain design behind the product's own routes, for the benchmark. It listens on this computer alone.
import { readConfig } from '../../apps/server/src/config';
import { createApp } from '../../apps/server/src/http/app';
import { memoryCounters } from '../../apps/server/src/http/counters';
import { listen } from '../../apps/server/src/http/listen';
import { createReporter } from '../../apps/server/src/reporter';
import { openPlainModel } from './model';

/** The baseline is never failed for being slow. */
const TIMING = { keepAliveMs: 10_000, ceilingMs: 24 * 3600_000 };

const config = readConfig();
const reporter = createReporter();
const service = await openPlainModel(config, reporter);
const backend = () => ({ model: service.model, service });
const app = createApp({ ...config, counters: memoryCounters, reporter, backend, timing: TIMING });
reporter.say(`The baseline is ready at ${(await listen(app, { host: '127.0.0.1', port: config.port })).url}`);
