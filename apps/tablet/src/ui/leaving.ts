import { useIsFocused, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { askBeforeClosing, holdBrowserAt } from '../platform/leaving';

/** While `active`, every way back (button, swipe or browser) calls `onBack` instead of closing the screen. */
export function useBackHandler(active: boolean, onBack: () => void): void {
  const path = usePathname();
  const holding = useIsFocused() && active;
  const onBrowserBack = useEffectEvent(onBack);
  usePreventRemove(active, () => onBack());
  useEffect(() => (holding ? holdBrowserAt(path, () => onBrowserBack()) : undefined), [holding, path]);
}

export function useAskBeforeClosing(unsaved: boolean): void {
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
}
