import { FailureError } from '@inclusive/core/generation/failure';
import type { ExtractCode } from '@inclusive/core/generation/wire';
import { decodeTextFile } from '@inclusive/core/lesson/text-file';
import type { PickedFile } from '../../platform/picker';
import type { Server } from '../../platform/server';

const PLAIN_TEXT = /\.(?:txt|text|md|markdown)$/i;

export interface UploadedText {
  name: string;
  text: string;
}

function readOnDevice(bytes: Uint8Array): string {
  const reply = decodeTextFile(bytes);
  if (reply.status === 'ok') return reply.text;
  throw new FailureError({ kind: reply.code as ExtractCode, detail: reply.message });
}

/** Plain text never leaves the device. The server reads everything else. */
export async function readUpload({ name, bytes }: PickedFile, extract: Server['extract']): Promise<UploadedText> {
  const text = (PLAIN_TEXT.test(name) ? readOnDevice(bytes) : await extract(bytes)).trim();
  if (!text) throw new FailureError({ kind: 'no-text' });
  return { name, text };
}
