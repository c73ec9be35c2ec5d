import type { ExtractReply } from '@inclusive/core/generation/wire';
import { decodeTextFile } from '@inclusive/core/lesson/text-file';
import { LIMITS } from './limits';
import { Refusal, refuse } from './refusal';
import { tidyLine } from './tidy';

const ZIP = 'PK\x03\x04';
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';
// Office keeps a password-protected .docx or .pptx inside its old container, in a stream of this name.
const ENCRYPTED_STREAM = Buffer.from('EncryptedPackage', 'utf16le');

/** No file name is sent, so the format comes from the first bytes. Each parser is loaded only when needed. */
async function readLines(file: Buffer): Promise<string[]> {
  const opening = file.toString('latin1', 0, 1024);
  if (opening.startsWith(ZIP)) return (await import('./office')).readOfficeFile(file);
  if (opening.startsWith('{\\rtf')) return (await import('./rtf')).readRtf(file);
  if (opening.startsWith(COMPOUND_FILE)) throw new Refusal(file.includes(ENCRYPTED_STREAM) ? 'password' : 'old-office');
  if (opening.includes('%PDF-')) return (await import('./pdf')).readPdf(file);
  const plain = decodeTextFile(file);
  if (plain.status === 'error') throw new Refusal(plain.code === 'no-text' ? 'scan' : 'format');
  return plain.text.split('\n');
}

/** Never rejects. It can take long, so the server calls it through `extractText`. */
export async function readDocument(bytes: Uint8Array): Promise<ExtractReply> {
  try {
    const lines = await readLines(Buffer.from(bytes));
    const text = lines.map(tidyLine).filter(Boolean).join('\n');
    if (!/[\p{L}\p{N}]/u.test(text)) return refuse('scan');
    return text.length > LIMITS.characters ? refuse('characters') : { status: 'ok', text };
  } catch (error) {
    return refuse(error instanceof Refusal ? error.reason : 'damaged');
  }
}
