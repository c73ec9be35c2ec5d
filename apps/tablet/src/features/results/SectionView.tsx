import type { Section, Shape } from '@inclusive/core/shapes/doc';
import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { OUTLINE, space, widths } from '../../ui/tokens';
import { ReadLines } from '../read-aloud/ReadButton';
import { Board } from './shapes/Board';
import type { ShapeProps } from './shapes/parts';
import { List, Metered, Moves, Paragraphs, Questions, Reveal } from './shapes/Prose';
import { Steps } from './shapes/Steps';
import { Table } from './shapes/Table';
import { Timeline } from './shapes/Timeline';

const DRAWINGS: Record<Shape, ComponentType<ShapeProps>> = {
  paragraph: Paragraphs,
  list: List,
  steps: Steps,
  cards: Steps,
  moves: Moves,
  table: Table,
  timeline: Timeline,
  board: Board,
  questions: Questions,
  reveal: Reveal,
  meter: Metered,
};

const FULL_WIDTH: ReadonlySet<Shape> = new Set(['table', 'board']);

/** A hidden answer is not given away. */
const spokenLines = ({ heading, shape, items }: Section): [string, ...string[]] => [
  heading,
  ...items.flatMap(({ label, text }) => (!label ? text : shape === 'reveal' ? [] : `${label}: ${text}`)),
];

/** With `hasMargin`, the heading sits in the margin beside its items, which keeps lines short on a wide sheet. */
export const SectionView = memo(function SectionView({
  section,
  from,
  hasMargin,
}: ShapeProps & { hasMargin: boolean }) {
  const styles = useStyles();
  const isForPupil = useTheme().side === 'student';
  const Drawing = DRAWINGS[section.shape];
  if (section.shape === 'cards') return <Drawing section={section} />;
  const isFullWidth = FULL_WIDTH.has(section.shape);
  const beside = hasMargin && !isFullWidth;
  return (
    <View style={[styles.section, beside && styles.beside]}>
      {!!section.heading && (
        <Text variant="heading" level={3} style={beside && styles.margin}>
          {section.heading}
        </Text>
      )}
      <View style={[!isFullWidth && styles.running, beside && styles.fill]}>
        <Drawing section={section} from={from} />
        {isForPupil && <ReadLines lines={spokenLines(section)} />}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, scale }) => ({
  section: { gap: space.md, paddingTop: space.xl, borderTopWidth: OUTLINE, borderColor: colors.line },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  margin: { width: 220 * scale },
  running: { maxWidth: widths.text * scale },
  fill: { flex: 1 },
}));
