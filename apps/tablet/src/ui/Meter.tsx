import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { OUTLINE, space } from './tokens';

const MOST_SEGMENTS = 40;

/** One segment for each unit of a budget, and what goes beyond it in a dashed box of its own. */
export function Meter({ used, total, label }: { used: number; total: number; label: string }) {
  const styles = useStyles();
  const segments = Math.max(1, Math.min(total, MOST_SEGMENTS));
  const over = used - total;
  return (
    <View role="img" accessible aria-label={label} style={styles.meter}>
      {Array.from({ length: segments }, (_, index) => (
        <View key={index} style={[styles.segment, index * total < used * segments && styles.used]} />
      ))}
      {over > 0 && (
        <View style={[styles.segment, styles.over, { flex: Math.min(over, segments) }]}>
          <Text strong tone="notice">
            +{over}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  meter: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, minHeight: 32 * scale, borderWidth: OUTLINE, borderColor: colors.edge, borderRadius: 6 },
  used: { borderColor: colors.accent, backgroundColor: colors.accent },
  over: {
    minWidth: 52 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.notice,
    backgroundColor: colors.noticeWash,
  },
}));
