/** Call after refusing a navigation action. Only a browser has a history of its own to put right. */
export function undoRefusedNavigation(_actionType: string): void {}

/** Has the browser ask before the page closes or reloads. Returns a function that stops it asking. */
export function askBeforeClosing(): () => void {
  return () => {};
}
