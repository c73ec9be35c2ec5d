import type { Item } from '@inclusive/core/shapes/doc';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useWidth } from '../../../ui/Grid';
import { Icon } from '../../../ui/Icon';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { makeStyles, useLayout } from '../../../ui/theme';
import { OUTLINE, radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ItemBody, NumberMark, Source, type ShapeProps } from './parts';

const ROOMY_CARD = 440;

interface TickableProps {
  item: Item;
  number: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The whole row is the tick box. Its source sits outside it, where a screen reader can reach it. */
function Tickable({ item, number, style, children }: TickableProps) {
  const styles = useStyles();
  const [ticked, setTicked] = useState(false);
  return (
    <View role="listitem" style={styles.withSource}>
      <Touchable
        role="checkbox"
        label={`Step ${number}: ${[item.label, item.text].filter(Boolean).join(', ')}`}
        aria-checked={ticked}
        onPress={() => setTicked(!ticked)}
        style={[style, ticked && styles.ticked]}
      >
        {children}
        <View style={[styles.box, ticked && styles.tickedBox]}>{ticked && <Icon icon={Check} tone="paper" />}</View>
      </Touchable>
      <Source item={item} />
    </View>
  );
}

export function Steps({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {section.items.map((item, index) => (
        <Tickable key={item.id} item={item} number={index + 1} style={styles.step}>
          <NumberMark number={index + 1} />
          <ItemBody item={{ ...item, quote: undefined }} />
        </Tickable>
      ))}
    </View>
  );
}

export function Cards({ section }: ShapeProps) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const roomy = width / useLayout().textScale >= ROOMY_CARD;
  return (
    <View role="list" onLayout={onLayout} style={styles.cards}>
      {section.items.map((item, index) => (
        <Tickable key={item.id} item={item} number={index + 1} style={[styles.card, roomy && styles.roomyCard]}>
          <Text
            variant={roomy ? 'title' : 'heading'}
            tone="accent"
            style={[styles.number, roomy && styles.roomyNumber]}
          >
            {index + 1}
          </Text>
          <View style={[styles.content, roomy && styles.roomyContent]}>
            <Picture id={item.picture} size={roomy ? 80 : 56} />
            <Text variant="heading" strong={false}>
              {item.text}
            </Text>
          </View>
        </Tickable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => {
  const outlined = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: OUTLINE,
  } as const;
  return {
    list: { gap: space.sm },
    cards: { gap: space.md },
    withSource: { gap: space.sm },
    step: { ...outlined, borderColor: colors.line, borderRadius: radius.control },
    card: { ...outlined, borderColor: colors.edge, borderRadius: radius.sheet },
    roomyCard: { minHeight: 108, gap: space.lg, paddingLeft: space.lg, paddingRight: space.xl },
    number: { flexShrink: 0, textAlign: 'center' },
    roomyNumber: { minWidth: 40 * scale },
    content: { flex: 1, gap: space.sm },
    roomyContent: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
    ticked: { backgroundColor: colors.wash },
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
  };
});
