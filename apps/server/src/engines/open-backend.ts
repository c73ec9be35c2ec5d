import { setTimeout as pause } from 'node:timers/promises';
import { findTool } from '@inclusive/core/tools';
import type { Config } from '../config';
import type { Backend } from '../http/backend';
import { ModelStore } from '../models/store';
import type { Reporter } from '../reporter';
import { startRevising } from '../revise/revising';
import { startDrafting } from './drafting/drafting';
import { openEngine } from './open-models';
import { takingTurns } from './turns';

/** llama-server's own number of slots. */
const REMOTE_JOBS_AT_ONCE = 4;
/** Warming up would slow the engine's start, so it waits, unless that takes so long that it must be a download. */
const USUAL_START_MS = 15_000;

/** The real models. They load side by side. */
export async function openBackend(config: Config, reporter: Reporter): Promise<Backend> {
  const folder = await new ModelStore({ ...config, reporter }).embeddingModel();
  const opening = openEngine(config, reporter);
  const warmFrom = Promise.race([opening.catch(() => undefined), pause(USUAL_START_MS)]);
  const [draft, engine] = await Promise.all([startDrafting(folder, warmFrom), opening]);
  const atOnce = config.modelUrl ? REMOTE_JOBS_AT_ONCE : 1;
  const inTurn = takingTurns(engine, { atOnce, patienceMs: config.modelWaitSeconds * 1000 });
  const { languageFor, mayRevise, stop } = startRevising({ ...config, name: engine.name }, inTurn, atOnce, reporter);
  return {
    model: engine.name,
    pingEngine: engine.ping,
    close: async () => (stop(), engine.close?.()),
    service: {
      generate(request, options) {
        const mode = findTool(request.toolId)?.mode ?? 'teacher';
        return draft(request, { ...options, language: languageFor({ ...options, mode }), mayRevise: mayRevise() });
      },
    },
  };
}
