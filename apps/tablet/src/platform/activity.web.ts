import type * as Native from './activity';

export const onKeyOrPointer: typeof Native.onKeyOrPointer = (listener) => {
  const listening = new AbortController();
  for (const type of ['keydown', 'pointerdown', 'wheel']) {
    window.addEventListener(type, listener, { capture: true, passive: true, signal: listening.signal });
  }
  return () => listening.abort();
};
