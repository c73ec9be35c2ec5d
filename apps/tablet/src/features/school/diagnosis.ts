import { failureMessage, FailureError, type Failure } from '@inclusive/core/generation/failure';
import type { Server } from '../../platform/server';

const NO_ANSWER =
  'Server: nothing answered. Check that it is running and that this device is on the same network. ' +
  'If the address opens in a browser only after a warning, this device does not trust the server’s certificate yet.';

const BY_KIND: Partial<Record<Failure['kind'], string>> = {
  offline: 'Network: this device is not on one. Connect it to the school’s Wi-Fi.',
  intercepted: 'Network: a web page answered in place of the server. Sign in to this Wi-Fi in a browser.',
  'no-address': 'Server: none is set. Enter your school’s join link.',
  unreachable: NO_ANSWER,
  timeout: NO_ANSWER,
  'not-joined': 'Join code: it is missing or out of date. Ask for the school’s current join link.',
};

/** The part that failed, then the cure. */
export const diagnosis = (failure: Failure): string => BY_KIND[failure.kind] ?? `Server: ${failureMessage(failure)}`;

export async function testConnection(server: Server, online: boolean): Promise<{ works: boolean; message: string }> {
  try {
    if (!online) throw new FailureError({ kind: 'offline' });
    await server.check();
    const health = await server.health();
    const model = health?.demo ? 'It is in demo mode, with no AI model.' : `Its model is ${health?.model}.`;
    return { works: true, message: `Everything works. This device can use the server. ${model}` };
  } catch (error) {
    if (!(error instanceof FailureError)) throw error;
    return { works: false, message: diagnosis(error.failure) };
  }
}
