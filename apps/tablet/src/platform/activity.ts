import { Keyboard } from 'react-native';

/** Use of the device that does not arrive as a touch on a view. Returns the way to stop listening. */
export function onKeyOrPointer(listener: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidShow', listener);
  return () => subscription.remove();
}
