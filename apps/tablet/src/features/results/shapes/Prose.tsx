import { capitalise } from '@inclusive/core/text/words';
import type { Item } from '@inclusive/core/shapes/doc';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Bullet } from '../../../ui/Bullet';
import { Button } from '../../../ui/Button';
import { Meter } from '../../../ui/Meter';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { ItemBody, Quote, type ShapeProps } from './parts';

export function Paragraphs({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {section.items.map((item) => (
        <ItemBody key={item.id} item={item} />
      ))}
    </View>
  );
}

export function List({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.stack}>
      {section.items.map((item) =>
        item.picture ? (
          <View key={item.id} role="listitem">
            <ItemBody item={item} />
          </View>
        ) : (
          <Bullet key={item.id}>
            <ItemBody item={item} />
          </Bullet>
        ),
      )}
    </View>
  );
}

export function Moves({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.roomy}>
      {section.items.map(({ quote, label, ...item }, index) => (
        <View key={item.id} role="listitem" style={styles.move}>
          {!!quote && quote !== section.items[index - 1]?.quote && <Quote words={quote} />}
          {!!label && (
            <View style={styles.tag}>
              <Text variant="hint" strong tone="accent">
                {capitalise(label)}
              </Text>
            </View>
          )}
          <ItemBody item={item} />
        </View>
      ))}
    </View>
  );
}

export function Questions({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.roomy}>
      {section.items.map((item, index) => (
        <View key={item.id} role="listitem" style={styles.question}>
          <Text strong tone="accent" style={styles.number}>
            {index + 1}
          </Text>
          <ItemBody item={item} />
        </View>
      ))}
    </View>
  );
}

function Hidden({ item: { label = 'Show', ...item } }: { item: Item }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.move}>
      <Button
        label={label}
        icon={open ? EyeOff : Eye}
        expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.start}
      />
      {open && <ItemBody item={item} />}
    </View>
  );
}

/** An item with no label, such as the question itself, has nothing to hide behind. */
export function Reveal({ section }: ShapeProps) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {section.items.map((item) =>
        item.label ? <Hidden key={item.id} item={item} /> : <ItemBody key={item.id} item={item} />,
      )}
    </View>
  );
}

export function Metered({ section }: ShapeProps) {
  const styles = useStyles();
  const { meter } = section;
  return (
    <View style={styles.stack}>
      {meter && <Meter {...meter} label={`${meter.used} of ${meter.total} used`} />}
      <Paragraphs section={section} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  stack: { gap: space.md },
  roomy: { gap: space.xl },
  move: { gap: space.sm },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.wash,
  },
  question: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: { minWidth: 22 * scale, flexShrink: 0 },
  start: { alignSelf: 'flex-start' },
}));
