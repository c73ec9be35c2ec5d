import type * as native from './leaving';

// The browser's Back button arrives as a reset, after the address has already changed.
export const undoRefusedNavigation: typeof native.undoRefusedNavigation = (actionType) => {
  if (actionType === 'RESET') window.history.forward();
};

export const askBeforeClosing: typeof native.askBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
