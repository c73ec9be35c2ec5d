import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UPLOAD_LIMIT_BYTES, type ExtractCode, type ExtractReply } from '../generation/wire';

export const TOO_LARGE_MESSAGE = 'This file is over 5 MB. Save a smaller copy, or paste the lesson instead.';
export const NO_TEXT_MESSAGE = 'No readable text found — paste the lesson instead.';
const ENCODING_MESSAGE =
  'This file is not plain text saved as UTF-8, so some letters would come out wrong. ' +
  'Use Save As and choose UTF-8, or paste the lesson instead.';

// What decoding leaves behind when the bytes are in another encoding, or are not text at all.
const UNDECODED = /[\0-\x08\ufffd]/;

export const extractError = (code: ExtractCode, message: string): ExtractReply => ({ status: 'error', code, message });

/** Reads a .txt or .md file: UTF-8, or UTF-16 with a byte order mark. Any other encoding is refused, not guessed. */
export function decodeTextFile(bytes: Uint8Array): ExtractReply {
  if (bytes.length > UPLOAD_LIMIT_BYTES) return extractError('too-large', TOO_LARGE_MESSAGE);
  const decoded = legacyHookDecode(bytes);
  if (UNDECODED.test(decoded)) return extractError('unsupported', ENCODING_MESSAGE);
  const text = decoded
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/[\x1a\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
  return text ? { status: 'ok', text } : extractError('no-text', NO_TEXT_MESSAGE);
}
