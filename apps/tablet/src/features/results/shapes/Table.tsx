import { standsOut } from '@inclusive/core/print/emphasis';
import type { Item } from '@inclusive/core/shapes/doc';
import { View } from 'react-native';
import { useWidth } from '../../../ui/Grid';
import { Text } from '../../../ui/Text';
import { makeStyles, useLayout } from '../../../ui/theme';
import { OUTLINE, radius, space, textSizes } from '../../../ui/tokens';
import { Source, type ShapeProps } from './parts';

const LETTER_WIDTH = 8.6;
const LETTERS_A_LINE = 22;

/** The least width at which a column reads well: no broken word, and a few words to a line. */
function columnWidth(head: string, cells: string[]): number {
  const longest = (texts: string[]) => Math.max(0, ...texts.map((text) => text.length));
  const longestWord = longest([head, ...cells].flatMap((text) => text.split(' ')));
  return Math.max(longestWord, Math.min(longest(cells), LETTERS_A_LINE)) * LETTER_WIDTH + 2 * space.sm;
}

function Cell({ words, variant, strong }: { words?: string; variant?: 'body' | 'hint'; strong?: boolean }) {
  const styles = useStyles();
  const isMarked = standsOut(words);
  return (
    <View style={isMarked && styles.marked}>
      <Text variant={variant} tone={isMarked ? 'paper' : 'ink'} strong={strong || isMarked}>
        {words}
      </Text>
    </View>
  );
}

/** A cell that is blank, or holds only a dash, has nothing to say outside a grid. */
function RowBlock({ item, columns }: { item: Item; columns: string[] }) {
  const styles = useStyles();
  const filled = (item.cells ?? []).flatMap((words, at) =>
    /^[-–—]?$/.test(words) ? [] : [{ words, head: columns[at + 1] }],
  );
  return (
    <View role="listitem" style={styles.frame}>
      <View style={[styles.head, styles.blockPart]}>
        <Text strong>{item.text}</Text>
        <Source item={item} />
      </View>
      {filled.length > 0 && (
        <View style={styles.blockPart}>
          {filled.map(({ words, head }, at) => (
            <View key={at}>
              <Text variant="hint" strong tone="accent">
                {head}
              </Text>
              <Cell words={words} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** A grid where it fits. Otherwise each row becomes a block, with the column heads as its labels. */
export function Table({ section: { heading, columns = [], items } }: ShapeProps) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const { textScale } = useLayout();
  const rows = items.map(({ text, cells = [] }) => [text, ...cells]);
  const needed = columns.map((head, at) =>
    columnWidth(
      head,
      rows.map((row) => row[at] ?? ''),
    ),
  );
  const cell = (at: number) => [styles.cell, { flex: needed[at] }, at > 0 && styles.ruled];

  const room = width / (needed.reduce((sum, each) => sum + each, 0) * textScale);

  // A wrapper is measured, because in a browser a change of role swaps the element and ends its measuring.
  if (room < 1) {
    return (
      <View onLayout={onLayout}>
        <View role="list" style={styles.blocks}>
          {items.map((item) => (
            <RowBlock key={item.id} item={item} columns={columns} />
          ))}
        </View>
      </View>
    );
  }

  const variant = room >= textSizes.body / textSizes.hint ? 'body' : 'hint';
  return (
    <View onLayout={onLayout}>
      <View role="table" aria-label={heading} style={styles.frame}>
        <View role="row" style={[styles.row, styles.head]}>
          {columns.map((head, at) => (
            <View key={at} role={head ? 'columnheader' : 'cell'} style={cell(at)}>
              <Text variant="hint" strong tone="accent">
                {head}
              </Text>
            </View>
          ))}
        </View>
        {items.map((item, index) => (
          <View key={item.id} role="row" style={[styles.row, styles.below]}>
            {columns.map((_, at) => (
              <View key={at} role={at === 0 ? 'rowheader' : 'cell'} style={cell(at)}>
                <Cell words={rows[index]?.[at]} variant={variant} strong={at === 0} />
                {at === 0 && <Source item={item} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderWidth: OUTLINE, borderColor: colors.line, borderRadius: radius.control },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.wash },
  below: { borderTopWidth: OUTLINE, borderColor: colors.line },
  cell: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.md },
  ruled: { borderLeftWidth: OUTLINE, borderColor: colors.line },
  marked: {
    alignSelf: 'flex-start',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
  blocks: { gap: space.md },
  blockPart: { gap: space.md, padding: space.md },
}));
