// Plain JavaScript, because a worker thread does not inherit the loader that reads TypeScript.
import { parentPort, workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
const { readDocument } = await import('./document.ts');
parentPort.postMessage(await readDocument(workerData));
