import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { UPLOAD_LIMIT_BYTES } from '@inclusive/core/generation/wire';
import { describe, expect, it } from 'vitest';
import { extractText } from './extract';
import { at, pdf } from './test/files';

const lesson = pdf([[at(50, 200, 'Count the seeds.')]]);

it('reads more files than run at once, and leaves the bytes as they were', async () => {
  const before = Buffer.from(lesson);
  const replies = await Promise.all([1, 2, 3].map(() => extractText(lesson)));
  expect(replies).toEqual(Array(3).fill({ status: 'ok', text: 'Count the seeds.' }));
  expect(lesson).toEqual(before);
});

it('refuses a file over 5 MB', async () => {
  expect(await extractText(new Uint8Array(UPLOAD_LIMIT_BYTES + 1))).toMatchObject({
    code: 'too-large',
    message: expect.stringContaining('5 MB'),
  });
});

it('gives up when its time is spent', async () => {
  expect(await extractText(lesson, undefined, 0)).toMatchObject({
    code: 'too-large',
    message: expect.stringContaining('time'),
  });
});

it('stops when the client leaves, and still reads the next file', async () => {
  const client = new AbortController();
  const reading = extractText(lesson, client.signal);
  client.abort();
  await expect(reading).rejects.toThrow(/abort/i);
  expect(await extractText(lesson)).toMatchObject({ status: 'ok' });
});

// Third-party files that cannot be committed, with an expected.json beside them.
const corpus = process.env.FORMATS_CORPUS ?? resolve(import.meta.dirname, '../../../../../shared/data/formats');
const cases = existsSync(corpus) ? JSON.parse(readFileSync(resolve(corpus, 'expected.json'), 'utf8')) : [];

describe.skipIf(cases.length === 0)('files from real programs', () => {
  it.each(cases)('$file gives $expect', async ({ file, expect: outcome, must_contain, must_not_contain }) => {
    const reply = await extractText(readFileSync(resolve(corpus, file)));
    expect(reply.status === 'ok' ? 'text' : reply.code).toBe(outcome);
    for (const words of must_contain) expect(reply.text).toContain(words);
    for (const words of must_not_contain) expect(reply.text).not.toContain(words);
  });
});
