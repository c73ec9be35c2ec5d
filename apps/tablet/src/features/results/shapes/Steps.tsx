import type { Item } from '@inclusive/core/shapes/doc';
import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import { View } from 'react-native';
import { useWidth } from '../../../ui/Grid';
import { Icon } from '../../../ui/Icon';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { makeStyles, useLayout } from '../../../ui/theme';
import { OUTLINE, radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ItemBody, Source, Ticks, type ShapeProps } from './parts';

const ROOM_FOR_ONE_LINE = 400;

interface StepProps {
  item: Item;
  number: number;
  isCard: boolean;
  /** Kept even by a step with no picture, so that the words line up. Zero when no step has one. */
  pictureSize: number;
  /** The words go under the number, picture and tick box. */
  stacked: boolean;
}

/** The whole step is the tick box. Its source sits outside it, where a screen reader can reach it. */
function Step({ item, number, isCard, pictureSize, stacked }: StepProps) {
  const styles = useStyles();
  const { ticks, toggle } = use(Ticks);
  const ticked = ticks.includes(item.id);
  const { picture, quote: _quote, ...content } = item;
  const words = isCard ? (
    <Text variant="heading" strong={false}>
      {item.text}
    </Text>
  ) : (
    <ItemBody item={content} />
  );
  const isLarge = isCard && !stacked;
  return (
    <View role="listitem">
      <Touchable
        role="checkbox"
        label={`Step ${number}: ${[item.label, item.text].filter(Boolean).join(', ')}`}
        aria-checked={ticked}
        onPress={() => toggle?.(item.id)}
        style={[styles.step, isCard && styles.card, isLarge && styles.large, ticked && styles.ticked]}
      >
        <View style={[styles.line, isLarge && styles.largeLine]}>
          <Text
            variant={isCard ? 'title' : 'heading'}
            tone="accent"
            style={[styles.number, isLarge && styles.largeNumber]}
          >
            {number}
          </Text>
          {pictureSize > 0 && (
            <View style={{ width: pictureSize }}>
              <Picture id={picture} size={pictureSize} />
            </View>
          )}
          <View style={styles.words}>{!stacked && words}</View>
          <View style={[styles.box, ticked && styles.tickedBox]}>{ticked && <Icon icon={Check} tone="paper" />}</View>
        </View>
        {stacked && words}
      </Touchable>
      <Source item={item} style={styles.source} />
    </View>
  );
}

/** Draws steps, and cards as larger steps. */
export function Steps({ section: { shape, items }, from = 1 }: ShapeProps) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const { isCramped, textScale } = useLayout();
  const isNarrow = width / textScale < ROOM_FOR_ONE_LINE;
  const isCard = shape === 'cards';
  const hasPictures = items.some(({ picture }) => picture);
  const pictureSize = !hasPictures ? 0 : isCard && !isNarrow ? 80 : 56;
  return (
    <View role="list" onLayout={onLayout} style={styles.list}>
      {items.map((item, index) => (
        <Step
          key={item.id}
          item={item}
          number={from + index}
          isCard={isCard}
          pictureSize={pictureSize}
          stacked={isCramped || (isNarrow && (hasPictures || isCard))}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  list: { gap: space.md },
  step: {
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: OUTLINE,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
  card: { borderColor: colors.edge, borderRadius: radius.sheet },
  large: { minHeight: 108, paddingLeft: space.lg, paddingRight: space.xl },
  ticked: { backgroundColor: colors.wash },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  largeLine: { gap: space.xl },
  number: { minWidth: 24 * scale, flexShrink: 0, textAlign: 'center' },
  largeNumber: { minWidth: 40 * scale },
  words: { flex: 1 },
  source: { marginTop: space.sm, marginBottom: space.md, marginLeft: space.xl },
  box: {
    width: 32 * scale,
    height: 32 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.edge,
    borderRadius: 6,
  },
  tickedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
