import fc from 'fast-check';
import { expect, it } from 'vitest';
import { UPLOAD_LIMIT_BYTES } from '../generation/wire';
import { decodeTextFile } from './text-file';

const LESSON = 'Zoë’s café – 20°C\n\n1. 数える 🌱';

it.each([
  ['UTF-8', Buffer.from(LESSON)],
  ['UTF-8 with a mark and Windows line ends', Buffer.from(`\ufeff${LESSON.replace(/\n/g, '\r\n')}`)],
  ['UTF-16 little-endian', Buffer.from(`\ufeff${LESSON}`, 'utf16le')],
  ['UTF-16 big-endian', Buffer.from(`\ufeff${LESSON}`, 'utf16le').swap16()],
  ['separate accents', Buffer.from(LESSON.normalize('NFD'))],
])('reads %s', (_, bytes) => {
  expect(decodeTextFile(bytes)).toEqual({ status: 'ok', text: LESSON });
});

it.each([
  ['a Windows code page', Buffer.from('café au lait', 'latin1'), 'unsupported', 'UTF-8'],
  ['UTF-16 with no mark', Buffer.from('Count the seeds', 'utf16le'), 'unsupported', 'UTF-8'],
  ['a blank file', Buffer.from(' \r\n'), 'no-text', 'paste the lesson'],
  ['a file over the limit', new Uint8Array(UPLOAD_LIMIT_BYTES + 1), 'too-large', '5 MB'],
])('refuses %s', (_, bytes, code, cure) => {
  expect(decodeTextFile(bytes)).toEqual({ status: 'error', code, message: expect.stringContaining(cure) });
});

it('never passes on bytes that it could not decode', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => !/\ufffd|\0|\r/.test(decodeTextFile(bytes).text ?? '')),
    { seed: 1 },
  );
});
