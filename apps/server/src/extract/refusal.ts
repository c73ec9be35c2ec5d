import type { ExtractCode, ExtractReply } from '@inclusive/core/generation/wire';
import { extractError, NO_TEXT_MESSAGE, TOO_LARGE_MESSAGE } from '@inclusive/core/lesson/text-file';
import { LIMITS } from './limits';

const SHORTER = 'Save the lesson’s own pages as a new file, or paste the lesson instead.';

const REFUSALS = {
  'file-size': ['too-large', TOO_LARGE_MESSAGE],
  pages: ['too-large', `This file has more than ${LIMITS.pages} pages or slides. ${SHORTER}`],
  unzipped: ['too-large', `This file unpacks to more than ${LIMITS.unzippedMegabytes} MB. ${SHORTER}`],
  characters: ['too-large', `This file has more than ${LIMITS.characters.toLocaleString('en')} characters. ${SHORTER}`],
  effort: ['too-large', `This file needs too much time or memory to read. ${SHORTER}`],
  busy: ['too-large', 'The server is reading too many files at once. Try again in a minute.'],
  scan: ['no-text', NO_TEXT_MESSAGE],
  garbled: [
    'no-text',
    'The text in this PDF comes out as jumbled symbols. Upload the document it was made from, or type the lesson instead.',
  ],
  password: ['password', 'This file needs a password. Save a copy without one, or paste the lesson instead.'],
  'old-office': [
    'unsupported',
    'This is an old Office file (.doc or .ppt). Save it as PDF, .docx or .pptx, or paste the lesson instead.',
  ],
  format: [
    'unsupported',
    'This kind of file can’t be read. Use PDF, Word, PowerPoint, OpenDocument, RTF or plain text, or paste the lesson instead.',
  ],
  damaged: ['damaged', 'This file is damaged or incomplete. Save or download it again, or paste the lesson instead.'],
} satisfies Record<string, [ExtractCode, string]>;

export type Reason = keyof typeof REFUSALS;

export function refuse(reason: Reason): ExtractReply {
  const [code, message] = REFUSALS[reason];
  return extractError(code, message);
}

/** Thrown by a reader that knows why it cannot go on. Any other error means that the file is damaged. */
export class Refusal extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}
