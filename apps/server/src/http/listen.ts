import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { Problem, safeDescription } from '../problem';

const SHOWN_AS_LOCALHOST = ['127.0.0.1', '0.0.0.0', '::'];

export interface Listening {
  url: string;
  /** Takes no more requests, and gives the running ones `graceMs` to finish. */
  close(graceMs: number): Promise<void>;
}

function cannotListen(code: string, host: string, port: number): Problem {
  const cure = 'Choose another with PORT, such as "PORT=8090 npm start".';
  if (code === 'EADDRINUSE')
    return new Problem(`Port ${port} is in use, perhaps by another copy of this server. ${cure}`);
  if (code === 'EACCES') return new Problem(`This account may not use port ${port}. ${cure}`);
  return new Problem(`Cannot listen on ${host} (${code}). Set HOST to one of this computer's addresses, or unset it.`);
}

export async function listen(app: Hono, { host, port }: { host: string; port: number }): Promise<Listening> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening').catch((error) => Promise.reject(cannotListen(safeDescription(error), host, port)));
  const bound = server.address() as AddressInfo;
  const address = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return {
    url: `http://${SHOWN_AS_LOCALHOST.includes(bound.address) ? 'localhost' : address}:${bound.port}`,
    async close(graceMs) {
      // A connection that was busy at first stays open for reuse once its reply has ended.
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
