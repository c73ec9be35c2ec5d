import type * as native from './focus';

export const startReadingAt: typeof native.startReadingAt = (view) => {
  const element = view as unknown as HTMLElement;
  // A field on the new screen may have taken the focus already.
  if (document.activeElement instanceof HTMLInputElement) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
};
