import { parentPort, workerData } from 'node:worker_threads';
import { readDocument } from './document';

parentPort!.postMessage(await readDocument(workerData));
