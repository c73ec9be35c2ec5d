import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { askBeforeClosing, undoRefusedNavigation } from '../platform/leaving';

/** While `active`, every way back (button, swipe or browser) calls `onBack` instead of closing the screen. */
export function useBackHandler(active: boolean, onBack: () => void): void {
  usePreventRemove(active, ({ data }) => {
    undoRefusedNavigation(data.action.type);
    onBack();
  });
}

export function useAskBeforeClosing(unsaved: boolean): void {
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
}
