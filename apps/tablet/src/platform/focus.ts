import { AccessibilityInfo, type View } from 'react-native';

/** Starts a screen reader at the top of a screen that has just appeared. */
export function startReadingAt(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
