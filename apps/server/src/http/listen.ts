import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net, { type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { Problem, safeDescription } from '../problem';
import type { Certificate } from '../school/certificate';

const SHOWN_AS_LOCALHOST = ['127.0.0.1', '0.0.0.0', '::'];
const TLS_HANDSHAKE = 0x16;
const FIRST_BYTE_MS = 10_000;

export interface Listening {
  url: string;
  port: number;
  /** Takes no more requests, and gives the running ones `graceMs` to finish. */
  close(graceMs: number): Promise<void>;
}

function cannotListen(code: string, host: string, port: number): Problem {
  const cure = 'Choose another with PORT, such as PORT=8090.';
  if (code === 'EADDRINUSE')
    return new Problem(`Port ${port} is in use, perhaps by another copy of this server. ${cure}`);
  if (code === 'EACCES') return new Problem(`This account may not use port ${port}. ${cure}`);
  return new Problem(`Cannot listen on ${host} (${code}). Set HOST to one of this computer's addresses, or unset it.`);
}

/** Both protocols on one port, so that an address typed without https gets an answer. */
function sharePort(plain: http.Server, secure: https.Server): net.Server {
  // Node starts to track a server's connections, and to time them out, on this event.
  for (const inner of [plain, secure]) inner.emit('listening');
  return net.createServer({ noDelay: true }, (socket) => {
    const drop = () => socket.destroy();
    socket.on('error', drop).setTimeout(FIRST_BYTE_MS, drop);
    socket.once('readable', () => {
      const first: Buffer | null = socket.read(1);
      if (!first) return drop();
      socket.setTimeout(0, drop).unshift(first);
      (first[0] === TLS_HANDSHAKE ? secure : plain).emit('connection', socket);
    });
  });
}

export async function listen(
  app: Hono,
  { host, port, certificate }: { host: string; port: number; certificate?: Certificate },
): Promise<Listening> {
  const answer = getRequestListener(app.fetch);
  const plain = http.createServer(answer);
  const secure = certificate && https.createServer(certificate, answer);
  const server = (secure ? sharePort(plain, secure) : plain).listen(port, host);
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket: net.Socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  await once(server, 'listening').catch((error) => Promise.reject(cannotListen(safeDescription(error), host, port)));
  const bound = server.address() as AddressInfo;
  const address = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return {
    url: `http://${SHOWN_AS_LOCALHOST.includes(bound.address) ? 'localhost' : address}:${bound.port}`,
    port: bound.port,
    async close(graceMs) {
      // A connection that was busy at first stays open for reuse once its reply has ended.
      const sweep = setInterval(() => [plain, secure].forEach((each) => each?.closeIdleConnections()), 100);
      const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
