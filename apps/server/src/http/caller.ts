import type { HttpBindings } from '@hono/node-server';
import { JOIN_CODE_HEADER } from '@inclusive/core/generation/wire';
import type { MiddlewareHandler } from 'hono';
import { hostOf, isLoopback, networkOf } from '../school/addresses';
import { isJoinCode } from '../school/join-code';
import { refuse } from './failure';

export interface Caller {
  /** Undefined for someone at the server's own computer, who needs no code and has no limit for the address. */
  network?: string;
  joined: boolean;
}

declare module 'hono' {
  interface ContextVariableMap {
    caller: Caller;
  }
}

export interface Admission {
  joinCode?: string;
  /** How many proxies in front each add to X-Forwarded-For. Whatever comes before their entries is the client's claim. */
  proxies?: number;
  isReplica?: boolean;
}

export function identifyCaller({
  joinCode,
  proxies = 0,
  isReplica,
}: Admission): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return (c, next) => {
    const peer = c.env.incoming.socket.remoteAddress ?? '';
    const forwarded = c.req.header('X-Forwarded-For');
    // A proxy that nobody declared also connects from loopback, but it gives itself away by its headers.
    const mayBeProxied = proxies > 0 || isReplica || forwarded !== undefined || !isLoopback(hostOf(c.req.url));
    const isLocal = isLoopback(peer) && !mayBeProxied;
    const address = (proxies > 0 && forwarded?.split(',').at(-proxies)?.trim()) || peer;
    const hasCode = joinCode !== undefined && isJoinCode(c.req.header(JOIN_CODE_HEADER) ?? '', joinCode);
    c.set('caller', { network: isLocal ? undefined : networkOf(address), joined: isLocal || hasCode });
    return next();
  };
}

export function joinedOnly({ joinCode }: Admission): MiddlewareHandler {
  const message = joinCode
    ? `This device has not joined. Open the school's join link, or send its code in the ${JOIN_CODE_HEADER} header.`
    : 'This server answers only its own computer. Start it with --lan, or set PROXIES if it is behind a proxy.';
  return async (c, next) => (c.get('caller').joined ? next() : refuse(c, 'not-joined', message));
}
