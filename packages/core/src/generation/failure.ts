import { NO_TEXT_MESSAGE, TOO_LARGE_MESSAGE } from '../lesson/text-file';
import type { Mode } from '../tools/tool';
import type { ExtractCode } from './wire';

/** Every way that getting a result or reading an upload can fail. `kind` is stored as the error code. */
export type Failure =
  | { kind: 'offline' | 'no-address' | 'unreachable' | 'intercepted' | 'timeout' | 'empty' | 'storage' }
  /** `help` is a refusal because a pupil's words showed signs of harm. */
  | { kind: 'refused' | 'help' }
  /** The device lacks the school's join code, or a teacher's leave for text to go on to another computer. */
  | { kind: 'not-joined' | 'not-agreed' }
  | { kind: 'rate-limited'; retryAfterSeconds?: number }
  /** `detail` is the server's own account of the cause and the cure. */
  | { kind: 'service' | 'rejected'; detail?: string }
  | { kind: ExtractCode; detail?: string };

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

const REFUSED = "The tool couldn't answer this. Try rephrasing.";

const MESSAGES: Record<Failure['kind'], string> = {
  offline: "You're offline — saved items are still available.",
  'no-address': 'No server is set yet. Enter your school’s join link in Settings.',
  'not-joined': 'This device has not joined the school’s server. Scan its QR code, or enter its join link in Settings.',
  'not-agreed': 'Nothing was sent. The server passes text to another computer, which you can allow in Settings.',
  unreachable: "Can't reach the server. Check that it is running and that this device is on the same network.",
  intercepted: 'A web page answered instead of the server. Sign in to this Wi-Fi in a browser, then try again.',
  timeout: 'The server took too long to answer. Try again.',
  empty: 'The answer came back empty. Try again.',
  storage: 'This device could not store the result. Free some space, then try again.',
  refused: REFUSED,
  help: REFUSED,
  'rate-limited': 'Too many requests for now.',
  service: 'Something went wrong on the server. Try again.',
  rejected: 'The server could not use this. Check what you entered, then try again.',
  'no-text': NO_TEXT_MESSAGE,
  password: 'This file is locked with a password. Upload a copy without one, or paste the lesson instead.',
  'too-large': TOO_LARGE_MESSAGE,
  unsupported: 'This kind of file can’t be read. Save it as PDF, Word (.docx) or plain text, then upload that.',
  damaged: 'This file is damaged and can’t be opened. Save a fresh copy, or paste the lesson instead.',
};

// Only an adult can put these right.
const FOR_PUPILS: Partial<typeof MESSAGES> = {
  'no-address': 'This app is not set up yet. Ask an adult.',
  'not-joined': 'This app is not set up yet. Ask an adult.',
  'not-agreed': 'Nothing was sent. A teacher needs to say yes in Settings first.',
  unreachable: "Can't reach the server. Try again, or ask an adult.",
  intercepted: 'The Wi-Fi needs someone to sign in. Ask an adult.',
  service: 'That did not work. It is not your fault. Try again, or ask an adult.',
};

const NEEDS_A_REST = 'This tablet has been used a lot. It is not your fault. You can tap Help or ask an adult now.';

function whenToRetry(seconds: number | undefined): string {
  if (seconds === undefined) return 'Try again later.';
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return `Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
}

/** The cause and the cure, in words for whoever is holding the device. */
export function failureMessage(failure: Failure, mode: Mode = 'teacher'): string {
  const forPupil = mode === 'student' && FOR_PUPILS[failure.kind];
  if (forPupil) return forPupil;
  if (failure.kind === 'rate-limited')
    return `${mode === 'student' ? NEEDS_A_REST : MESSAGES[failure.kind]} ${whenToRetry(failure.retryAfterSeconds)}`;
  return ('detail' in failure && failure.detail) || MESSAGES[failure.kind];
}
