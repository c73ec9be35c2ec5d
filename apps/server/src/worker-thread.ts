import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs a TypeScript module on a thread of its own. */
export const startThread = (module: URL, options: WorkerOptions = {}): Worker =>
  new Worker(new URL('./thread-entry.mjs', import.meta.url), { ...options, argv: [module.href], execArgv: [] });
