// Node does not pass the TypeScript loader on to a thread, so each registers its own.
import { register } from 'tsx/esm/api';

register();
await import(process.argv[2]);
