import type { GenerateReply } from '@inclusive/core/generation/wire';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { Problem, safeDescription } from '../problem';
import type { Reporter } from '../reporter';

const STATUS_OF: Record<string, ContentfulStatusCode> = {
  'bad-request': 400,
  'unknown-tool': 400,
  'invalid-input': 400,
  'not-joined': 401,
  forbidden: 403,
  'not-found': 404,
  'too-large': 413,
  unsupported: 415,
  'unusable-input': 422,
  'no-text': 422,
  password: 422,
  damaged: 422,
  'rate-limited': 429,
  engine: 502,
  busy: 503,
  loading: 503,
  limits: 503,
  timeout: 504,
};

export const statusOf = (code = ''): ContentfulStatusCode => STATUS_OF[code] ?? 500;

/** Every route fails in this one shape, which suits both reply schemas. */
export const failure = (code: string, message: string): GenerateReply => ({ text: '', status: 'error', code, message });

export const refuse = (c: Context, code: string, message: string) => c.json(failure(code, message), statusOf(code));

/** Logs what kind of thing went wrong, never its words, and gives the reply for it. */
export function reportFailure(error: unknown, reporter: Reporter): GenerateReply {
  reporter.say(`A request failed: ${safeDescription(error)}`);
  if (error instanceof Problem) return failure('engine', error.message);
  return failure('internal', 'The server met a fault of its own. Try again, or with different wording.');
}
