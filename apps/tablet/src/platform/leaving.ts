// Only a browser has ways to leave that the navigator cannot refuse. Each function returns its own undo.

/** Keeps the browser at `path`, and calls `onBack` when its Back button is pressed. */
export function holdBrowserAt(_path: string, _onBack: () => void): () => void {
  return () => {};
}

/** Has the browser ask before the page closes or reloads. */
export function askBeforeClosing(): () => void {
  return () => {};
}
