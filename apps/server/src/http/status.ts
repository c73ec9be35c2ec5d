import type { Health } from '@inclusive/core/generation/wire';
import type { Context, Handler } from 'hono';
import type { Backend } from './backend';
import type { Counters } from './counters';
import { refuse } from './failure';
import { countersAreDown } from './limits';

export function stillLoading(c: Context): Response {
  c.header('Retry-After', '10');
  return refuse(c, 'loading', 'The server is still loading its model. Try again in a minute.');
}

/** Open to all, so that a proxy can ask. */
export const healthRoute =
  (backend: () => Backend, modelHost?: string): Handler =>
  (c) => {
    const { service, model, demo } = backend();
    const forCaller = c.get('caller').joined ? { modelHost } : { joined: false };
    return c.json<Health>({ status: service ? 'ready' : 'loading', model, demo, ...forCaller });
  };

/** Tries each part that a result needs, without spending the allowance. */
export const checkRoute =
  (backend: () => Backend, counters: Counters): Handler =>
  async (c) => {
    const { service, pingEngine } = backend();
    if (!service) return stillLoading(c);
    await pingEngine?.();
    return counters.ping().then(
      () => c.json({ status: 'ok' }),
      () => countersAreDown(c),
    );
  };
