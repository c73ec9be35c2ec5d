import { useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface SwipeRowProps {
  /** Uncovered on the right as the row is pulled left. */
  behind: ReactNode;
  onSwipe: () => void;
  onDrag: (dragging: boolean) => void;
  reduceMotion: boolean;
  frameStyle: StyleProp<ViewStyle>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeRow({ behind, onSwipe, onDrag, reduceMotion, frameStyle, style, children }: SwipeRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={frameStyle}
      childrenContainerStyle={style}
      overshootRight={false}
      animationOptions={reduceMotion ? { reduceMotion: 'always' } : undefined}
      onSwipeableOpenStartDrag={() => onDrag(true)}
      onSwipeableClose={() => onDrag(false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onSwipe();
      }}
      renderRightActions={() => behind}
    >
      {children}
    </Swipeable>
  );
}
