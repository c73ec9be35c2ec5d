import { FailureError } from '@inclusive/core/generation/failure';
import { readMembership, updateMembership } from './membership';

type Ask = (host: string) => Promise<boolean>;

let ask: Ask | undefined;

/** Sets how a teacher is asked, and returns the undoing. While there is nobody to ask, the answer is no. */
export function askWith(asker: Ask): () => void {
  ask = asker;
  return () => void (ask = undefined);
}

/** Resolves only if text may be sent to a server that passes it on to `host`. */
export async function requireAgreement(address: string | undefined, host: string | undefined): Promise<void> {
  if (!host || (await readMembership(address)).agreedHost === host) return;
  if (!(await ask?.(host))) throw new FailureError({ kind: 'not-agreed' });
  await updateMembership(address, { agreedHost: host });
}
