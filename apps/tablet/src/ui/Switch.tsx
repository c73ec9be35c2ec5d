import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { OUTLINE, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its target is as wide as its words. */
export function Switch({ label, hint, value, onChange }: SwitchProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text strong>{label}</Text>
        {!!hint && <Text variant="hint">{hint}</Text>}
      </View>
      <View aria-hidden style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Check size={16} strokeWidth={3} color={colors.accent} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  track: {
    width: 56,
    height: 34,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 17,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    backgroundColor: colors.paper,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.edge,
  },
  thumbOn: { backgroundColor: colors.paper },
}));
