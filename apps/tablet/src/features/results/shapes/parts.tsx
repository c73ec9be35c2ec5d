import type { Item, Section } from '@inclusive/core/shapes/doc';
import { createContext, use } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { makeStyles, useLayout } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

export interface ShapeProps {
  section: Section;
  /** The number of its first step. */
  from?: number;
}

/** Whether items show the input's words that they came from. Moves always do. */
export const SourcesShown = createContext(false);

/** The ticked steps. A result that is still arriving has none, and takes none. */
export const Ticks = createContext<{ ticks: readonly string[]; toggle?: (id: string) => void }>({ ticks: [] });

export function Quote({ words, style }: { words: string; style?: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={[styles.quote, style]}>
      <Text tone="softInk">“{words}”</Text>
    </View>
  );
}

export function Source({ item, style }: { item: Item; style?: ViewStyle }) {
  return use(SourcesShown) && item.quote ? <Quote words={item.quote} style={style} /> : null;
}

/** An item's picture, label, words and source, as most shapes set them. */
export function ItemBody({ item }: { item: Item }) {
  const styles = useStyles();
  const { isCramped } = useLayout();
  const { label, text, picture, minutes } = item;
  return (
    <View style={[styles.body, isCramped && styles.stacked]}>
      <Picture id={picture} size={56} />
      <View style={[styles.words, !isCramped && styles.fill]}>
        <Text>
          {!!label && (
            <Text strong tone="accent">
              {label}
              {/[?!.:]$/.test(label) ? ' ' : ': '}
            </Text>
          )}
          {text}
        </Text>
        {minutes !== undefined && !/\d/.test(label ?? '') && <Text variant="hint">{minutes} min</Text>}
        <Source item={item} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.accent },
  body: { flexShrink: 1, flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  words: { gap: space.xs },
  fill: { flex: 1 },
}));
