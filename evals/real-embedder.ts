import { readConfig } from '../apps/server/src/config';
import { openEmbedder } from '../apps/server/src/engines/open-models';
import { createReporter } from '../apps/server/src/reporter';

/** The server's own embedder, fetched on first use as the server would fetch it. */
export const openRealEmbedder = () => openEmbedder(readConfig(process.env, []), createReporter(process.stderr));
