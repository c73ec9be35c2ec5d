import { FailureError, type Failure } from '@inclusive/core/generation/failure';
import {
  EXTRACT_CODES,
  extractReplySchema,
  generateEventSchema,
  generateReplySchema,
  healthSchema,
  NDJSON,
  type GenerateEvent,
  type GenerateReply,
  type Health,
} from '@inclusive/core/generation/wire';
import * as v from 'valibot';
import { readLines } from './lines';

const NETWORK_SIGN_IN = 511;

const refusalSchema = v.object({ code: v.optional(v.string()), message: v.string() });

function parsed<Schema extends v.GenericSchema>(schema: Schema, json: string): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** Retry-After is a number of seconds or a date. */
function secondsToWait(header: string | null): number | undefined {
  if (!header) return undefined;
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return Number.isFinite(seconds) ? seconds : undefined;
}

/** Why a response holds no usable answer. */
function failureOf({ status, ok, headers }: Response, body: string): Failure {
  if (status === 429) return { kind: 'rate-limited', retryAfterSeconds: secondsToWait(headers.get('Retry-After')) };
  const isWebPage = body.trimStart().startsWith('<');
  if (status === NETWORK_SIGN_IN || (isWebPage && status < 404)) return { kind: 'intercepted' };
  if (ok && !body.trim()) return { kind: 'empty' };
  const { code, message: detail } = parsed(refusalSchema, body) ?? {};
  if (code === 'not-joined') return { kind: code };
  return { kind: detail && status >= 400 && status < 500 ? 'rejected' : 'service', detail };
}

export async function readGenerateReply(response: Response, onEvent: (event: GenerateEvent) => void) {
  let reply: GenerateReply | undefined;
  if (response.ok && response.body && response.headers.get('Content-Type')?.includes(NDJSON)) {
    await readLines(response.body, (line) => {
      const event = parsed(generateEventSchema, line);
      if (event) onEvent(event);
      else reply = parsed(generateReplySchema, line) ?? reply;
    });
    // Without its last line, a stream was cut short.
    if (!reply) throw new FailureError({ kind: 'service' });
    return reply;
  }
  const body = await response.text();
  reply = parsed(generateReplySchema, body);
  if (reply && (response.ok || reply.status === 'refused')) return reply;
  throw new FailureError(failureOf(response, body));
}

export async function readExtractReply(response: Response): Promise<string> {
  const body = await response.text();
  const reply = parsed(extractReplySchema, body);
  if (reply?.status === 'ok') return reply.text;
  const code = EXTRACT_CODES.find((known) => known === reply?.code);
  if (code) throw new FailureError({ kind: code, detail: reply?.message });
  throw new FailureError(response.status === 413 ? { kind: 'too-large' } : failureOf(response, body));
}

/** Null from a backend that answers but has no health route. */
export async function readHealth(response: Response): Promise<Health | null> {
  const body = await response.text();
  if (response.status >= 500) throw new FailureError(failureOf(response, body));
  const health = parsed(healthSchema, body);
  if (health?.joined === false) throw new FailureError({ kind: 'not-joined' });
  return health ?? null;
}

export async function readCheck(response: Response): Promise<void> {
  const body = await response.text();
  if (!parsed(v.object({ status: v.literal('ok') }), body)) throw new FailureError(failureOf(response, body));
}
