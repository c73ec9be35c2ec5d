import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs a TypeScript module on a thread of its own. In the packed server, it has been compiled to a file of the same name. */
export function startThread(module: URL, options: WorkerOptions = {}): Worker {
  const entry = import.meta.url.endsWith('.ts') ? './thread-entry.mjs' : module.href.replace(/\.ts$/, '.js');
  return new Worker(new URL(entry, import.meta.url), { ...options, argv: [module.href], execArgv: [] });
}
