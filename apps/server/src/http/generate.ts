import { readRequest } from '@inclusive/core/generation/read-request';
import {
  generateRequestSchema,
  NDJSON,
  type GenerateEvent,
  type GenerateReply,
  type GenerateRequest,
} from '@inclusive/core/generation/wire';
import { needsHelpCard } from '@inclusive/core/safety/screen';
import { Hono, type Context } from 'hono';
import * as v from 'valibot';
import type { Reporter } from '../reporter';
import type { Backend } from './backend';
import { failure, refuse, reportFailure } from './failure';
import { sizeLimit, type Allowance } from './limits';
import { streamed, whole } from './replies';
import { stillLoading } from './status';

/** Room for the longest form twice over, as `inputs` and `prompt`, with every character escaped. */
const GENERATE_LIMIT_BYTES = 512 * 1024;

/** Four classes at once. With more, every result would be late. */
export const MOST_AT_ONCE = 128;

export interface Timing {
  keepAliveMs: number;
  ceilingMs: number;
}

const TIMING: Timing = { keepAliveMs: 10_000, ceilingMs: 180_000 };
const HELP: GenerateReply = { text: '', status: 'refused', reason: 'help' };
const TOO_SLOW = failure('timeout', 'The server took too long. It may be busy: try again in a minute.');

/** Runs `work` until it ends, the client leaves or time is up. Never rejects. */
async function supervise(
  work: (signal: AbortSignal) => Promise<GenerateReply>,
  left: AbortSignal,
  ceilingMs: number,
  reporter: Reporter,
) {
  const controller = new AbortController();
  const stop = () => controller.abort();
  const stopped = new Promise<GenerateReply>((resolve) => (controller.signal.onabort = () => resolve(TOO_SLOW)));
  const timer = setTimeout(stop, ceilingMs);
  left.addEventListener('abort', stop);
  try {
    if (left.aborted) stop();
    return await Promise.race([stopped, work(controller.signal)]);
  } catch (error) {
    return reportFailure(error, reporter);
  } finally {
    clearTimeout(timer);
  }
}

/** A pupil who may be in danger is never told to come back later. */
async function needsHelp(request: GenerateRequest): Promise<boolean> {
  const checked = readRequest(request);
  return checked.ok && needsHelpCard(checked.tool, checked.inputs, request.schoolwork);
}

function busy(c: Context): Response {
  c.header('Retry-After', '10');
  return refuse(c, 'busy', 'The server is busy with other people’s requests. Try again in a minute.');
}

export function generateRoute(
  backend: () => Backend,
  spend: Allowance,
  reporter: Reporter,
  { keepAliveMs, ceilingMs } = TIMING,
): Hono {
  const tooLarge = sizeLimit(GENERATE_LIMIT_BYTES, 'The request is too large. Shorten the text and try again.');
  let running = 0;

  return new Hono().post('/', tooLarge, async (c) => {
    const request = v.safeParse(generateRequestSchema, await c.req.json().catch(() => undefined), { abortEarly: true });
    if (!request.success) {
      const field = v.getDotPath(request.issues[0]);
      const fault = field ? `The request's "${field}" is missing or wrong.` : 'The request is not a JSON object.';
      return refuse(c, 'bad-request', `${fault} Send {system, prompt, toolId, options} as JSON.`);
    }
    const { service } = backend();
    const refusal = !service ? stillLoading(c) : running >= MOST_AT_ONCE ? busy(c) : await spend(c);
    if (!service || refusal) return (await needsHelp(request.output)) ? c.json(HELP) : refusal;

    running++;
    const run = (onEvent?: (event: GenerateEvent) => void) =>
      supervise(
        (signal) => service.generate(request.output, { signal, onEvent }),
        c.req.raw.signal,
        ceilingMs,
        reporter,
      ).finally(() => running--);
    return c.req.header('Accept')?.includes(NDJSON) ? streamed(c, keepAliveMs, run) : whole(c, await run());
  });
}
