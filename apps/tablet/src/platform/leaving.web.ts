import type * as native from './leaving';

/** A browser without the Navigation API cannot say, and every move counts as Back. */
function wentForwardFrom(path: string): boolean {
  const { navigation } = window as Partial<Window>;
  const previous = navigation?.entries()[(navigation.currentEntry?.index ?? 0) - 1]?.url;
  return !!previous && new URL(previous).pathname === path;
}

let interceptor: ((event: PopStateEvent) => void) | undefined;
// Listeners on the window run in the order they were added, so the root layout loads this before the router starts.
window.addEventListener('popstate', (event) => interceptor?.(event));

// The router answers the browser's Back with a reset that no screen can refuse, so it must not hear of it.
export const holdBrowserAt: typeof native.holdBrowserAt = (path, onBack) => {
  let returning = false;
  function intercept(event: PopStateEvent) {
    const isInPlace = window.location.pathname === path;
    if (!returning && (isInPlace || wentForwardFrom(path))) return;
    event.stopImmediatePropagation();
    returning = !isInPlace;
    // `onBack` may end this hold, so it waits until the address is back in place.
    if (returning) window.history.forward();
    else onBack();
  }
  interceptor = intercept;
  return () => {
    if (interceptor === intercept) interceptor = undefined;
  };
};

export const askBeforeClosing: typeof native.askBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
