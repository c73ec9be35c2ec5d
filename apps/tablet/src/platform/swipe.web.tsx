// Pointer events alone: the gesture libraries would add a megabyte to the first load.
import { useRef, useState, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeRowProps } from './swipe';

export { Fragment as GestureRoot } from 'react';

const [SLOP, ENOUGH, FURTHEST] = [12, 56, 96];

export function SwipeRow({ behind, onSwipe, onDrag, frameStyle, style, children }: SwipeRowProps) {
  const start = useRef<number>(undefined);
  const [pulled, setPulled] = useState(0);
  const distance = (event: PointerEvent) => (start.current ?? event.clientX) - event.clientX;

  function move(event: PointerEvent) {
    if (!event.buttons || (pulled === 0 && distance(event) < SLOP)) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    onDrag(true);
    setPulled(Math.max(0, Math.min(FURTHEST, distance(event))));
  }

  function end() {
    start.current = undefined;
    setPulled(0);
    setTimeout(() => onDrag(false));
  }

  return (
    <div
      style={{ touchAction: 'pan-y pinch-zoom', userSelect: 'none' }}
      onPointerDown={(event) => (start.current = event.clientX)}
      onPointerMove={move}
      onPointerCancel={end}
      onPointerUp={(event) => {
        if (distance(event) >= ENOUGH) onSwipe();
        end();
      }}
    >
      <View style={[frameStyle, styles.frame]}>
        {pulled > 0 && <View style={styles.behind}>{behind}</View>}
        <View style={[style, { transform: [{ translateX: -pulled }] }]}>{children}</View>
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
