import type { Item, Section } from '@inclusive/core/shapes/doc';
import { createContext, use } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

export interface ShapeProps {
  section: Section;
}

/** Whether items show the input's words that they came from. Moves always do. */
export const SourcesShown = createContext(false);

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
  const { label, text, picture, minutes } = item;
  return (
    <View style={styles.body}>
      <Picture id={picture} size={56} />
      <View style={styles.words}>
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
  words: { flex: 1, gap: space.xs },
}));
