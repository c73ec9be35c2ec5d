import { UPLOAD_LIMIT_BYTES } from '@inclusive/core/generation/wire';
import { TOO_LARGE_MESSAGE } from '@inclusive/core/lesson/text-file';
import { Hono } from 'hono';
import { extractText } from '../extract/extract';
import { statusOf } from './failure';
import { sizeLimit, type Allowance } from './limits';

export function extractRoute(spend: Allowance): Hono {
  const tooLarge = sizeLimit(UPLOAD_LIMIT_BYTES, TOO_LARGE_MESSAGE);

  return new Hono().post('/', tooLarge, async (c) => {
    const refusal = await spend(c);
    if (refusal) return refusal;
    const reply = await extractText(new Uint8Array(await c.req.arrayBuffer()), c.req.raw.signal);
    return c.json(reply, reply.status === 'ok' ? 200 : statusOf(reply.code));
  });
}
