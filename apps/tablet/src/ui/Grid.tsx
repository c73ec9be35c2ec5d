import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useLayout } from './theme';
import { space, widths } from './tokens';

/** A view's own width, starting from a guess so that its first frame is close. */
export function useWidth() {
  const guess = Math.min(useWindowDimensions().width, widths.page) - 2 * space.xxl;
  const [measured, setMeasured] = useState<number>();
  // A screen behind another measures zero.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setMeasured(layout.width);
  return { width: measured ?? guess, onLayout };
}

interface GridProps {
  /** At standard text size. Larger text gets fewer columns. */
  minCellWidth: number;
  maxColumns?: number;
  gap?: number;
  children: ReactNode;
}

/** Cells of equal width. One with `flexGrow` takes the height of its row. */
export function Grid({ minCellWidth, maxColumns = Infinity, gap = space.lg, children }: GridProps) {
  const { width, onLayout } = useWidth();
  const { textScale } = useLayout();
  const columns = Math.max(1, Math.min(maxColumns, Math.floor((width + gap) / (minCellWidth * textScale + gap))));
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 } as const;
  return (
    <View onLayout={onLayout}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}>
        {Children.map(children, (child) => (
          <View style={cell}>{child}</View>
        ))}
      </View>
    </View>
  );
}
