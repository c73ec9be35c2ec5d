import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { ItemBody, type ShapeProps } from './parts';

const DOT = 14;

export function Timeline({ section: { items } }: ShapeProps) {
  const styles = useStyles();
  return (
    <View role="list">
      {items.map(({ label, minutes, ...item }, index) => {
        // A label may already be the time.
        const time = minutes !== undefined && !label?.includes(`${minutes} min`) && `${minutes} min`;
        const lead = [time, label].filter(Boolean).join(' · ');
        const isLast = index === items.length - 1;
        return (
          <View key={item.id} role="listitem" style={styles.stop}>
            <View style={styles.rail}>
              <View style={styles.dot} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              {!!lead && (
                <Text strong tone="accent">
                  {lead}
                </Text>
              )}
              <ItemBody item={item} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => {
  const toFirstLine = (25 * scale - DOT) / 2;
  return {
    stop: { flexDirection: 'row', gap: space.lg },
    rail: { alignItems: 'center', paddingTop: toFirstLine },
    dot: { width: DOT, height: DOT, borderWidth: 3, borderColor: colors.accent, borderRadius: DOT / 2 },
    line: { flex: 1, width: 2, marginBottom: -toFirstLine, backgroundColor: colors.line },
    words: { flex: 1 },
    spaced: { paddingBottom: space.lg },
  };
});
