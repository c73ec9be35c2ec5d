import type * as native from './address';

/** The web app only ever talks to the server that it came from. */
export const serverAddress: typeof native.serverAddress = () => window.location.origin;
