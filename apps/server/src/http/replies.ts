import { NDJSON, type GenerateEvent, type GenerateReply } from '@inclusive/core/generation/wire';
import type { Context } from 'hono';
import { statusOf } from './failure';

const STILL_WORKING: GenerateEvent = { type: 'progress', message: 'Still working' };

export const whole = (c: Context, reply: GenerateReply) =>
  c.json(reply, reply.status === 'error' ? statusOf(reply.code) : 200);

/** The headers wait for the first event, so that a request that fails at once still gets its own status. */
export function streamed(
  c: Context,
  keepAliveMs: number,
  run: (onEvent: (event: GenerateEvent) => void) => Promise<GenerateReply>,
) {
  return new Promise<Response>((respond) => {
    let lines: ReadableStreamDefaultController<Uint8Array>;
    let started = false;
    let open = true;
    const body = new ReadableStream<Uint8Array>({
      start: (controller) => void (lines = controller),
      cancel: () => void (open = false),
    });
    // Someone who is queueing goes on seeing their place.
    let whenQuiet: GenerateEvent = STILL_WORKING;
    const keepAlive = setInterval(() => send(whenQuiet), keepAliveMs);

    function send(line: GenerateEvent | GenerateReply) {
      if (!open) return;
      if (!started) respond(c.body(body, 200, { 'Content-Type': NDJSON, 'X-Accel-Buffering': 'no' }));
      started = true;
      whenQuiet = 'place' in line && line.place ? line : STILL_WORKING;
      keepAlive.refresh();
      lines.enqueue(Buffer.from(`${JSON.stringify(line)}\n`));
    }

    void run(send).then((reply) => {
      if (!started && reply.status === 'error') respond(whole(c, reply));
      else send(reply);
      if (open) lines.close();
      open = false;
      clearInterval(keepAlive);
    });
  });
}
